import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/palette';
import {spacing} from '../../assets/spacing';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import AppText from './AppText';

const BandBadge = ({band}) => (
  <View style={[styles.badge, styles[band]]}>
    <AppText
      kind="tag"
      tone="onPrimary"
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
      {band}
    </AppText>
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
