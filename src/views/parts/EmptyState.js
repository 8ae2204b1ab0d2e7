import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import AppText from './AppText';
import Icon from './Icon';
import Rings from './Rings';

const EmptyState = ({icon, title, text, children}) => (
  <View style={styles.empty}>
    {icon ? (
      <Icon name={icon} size={72} tone="faint" />
    ) : (
      <Rings size={104} tone="faint" />
    )}
    <AppText kind="heading" isCentred>
      {title}
    </AppText>
    <AppText kind="detail" tone="muted" isCentred style={styles.text}>
      {text}
    </AppText>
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
