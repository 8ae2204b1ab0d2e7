import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/palette';
import {radius, spacing} from '../../assets/spacing';
import Glyph from './Glyph';
import Line from './Line';
import Words from './Words';

const Notice = ({icon = 'info-outline', text, children}) => (
  <View aria-live="polite" style={styles.notice}>
    <Line gap="small">
      <Glyph name={icon} size={20} tone="noticeText" />
      <Words kind="detail" tone="noticeText">
        {text}
      </Words>
    </Line>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radius.control,
    backgroundColor: palette.noticeFill,
  },
});

export default Notice;
