import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {palette} from '../../assets/palette';
import {radius, spacing} from '../../assets/spacing';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import {setStealth} from '../../redux/actions/preferenceActions';
import {selectIsStealth} from '../../redux/reducers/preferenceReducer';
import {useTask} from '../hooks/useTask';
import Glyph from '../parts/Glyph';
import Line from '../parts/Line';
import Tappable from '../parts/Tappable';
import Words from '../parts/Words';

const StealthButton = () => {
  const isStealth = useSelector(selectIsStealth);
  const {run} = useTask();
  const tone = isStealth ? 'stealth' : 'onPrimary';
  return (
    <Tappable
      role="switch"
      aria-label="Stealth"
      aria-checked={isStealth}
      onPress={() => run(setStealth(!isStealth))}>
      <Line gap="tiny" style={[styles.pill, isStealth && styles.on]}>
        <Glyph name="visibility-off" size={18} tone={tone} />
        <Words
          kind="label"
          tone={tone}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {isStealth ? 'Stealth on' : 'Stealth'}
        </Words>
      </Line>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  pill: {
    marginRight: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.onPrimary,
  },
  on: {backgroundColor: palette.onPrimary},
});

export default StealthButton;
