import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import Glyph from './Glyph';
import Rings from './Rings';
import Words from './Words';

const EmptyState = ({icon, title, text, children}) => (
  <View style={styles.empty}>
    {icon ? (
      <Glyph name={icon} size={72} tone="faint" />
    ) : (
      <Rings size={104} tone="faint" />
    )}
    <Words kind="heading" isCentred>
      {title}
    </Words>
    <Words kind="detail" tone="muted" isCentred style={styles.text}>
      {text}
    </Words>
    <View style={styles.action}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.large,
  },
  action: {minWidth: 200, maxWidth: '100%'},
  text: {marginBottom: spacing.medium},
});

export default EmptyState;
