import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/palette';
import {spacing} from '../../assets/spacing';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import Words from './Words';

const BandBadge = ({band}) => (
  <View style={[styles.badge, styles[band]]}>
    <Words
      kind="tag"
      tone="onPrimary"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      {band}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: 6,
  },
  Excellent: {backgroundColor: palette.primary},
  Strong: {backgroundColor: palette.strong},
  Good: {backgroundColor: palette.good},
});

export default BandBadge;
