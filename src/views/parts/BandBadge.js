import {View} from 'react-native';
import {spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import AppText from './AppText';

const BandBadge = ({band}) => {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[band]]}>
      <AppText
        kind="tag"
        tone="onPrimary"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {band}
      </AppText>
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  badge: {
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: 6,
  },
  Excellent: {backgroundColor: palette.excellent},
  Strong: {backgroundColor: palette.strong},
  Good: {backgroundColor: palette.good},
}));

export default BandBadge;
