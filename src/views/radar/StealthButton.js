import {useSelector} from 'react-redux';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import {LIMITED_FONT_SCALE} from '../../assets/type';
import {setStealth} from '../../redux/actions/preferenceActions';
import {selectIsStealth} from '../../redux/reducers/preferenceReducer';
import {useTask} from '../hooks/useTask';
import AppText from '../parts/AppText';
import Icon from '../parts/Icon';
import Row from '../parts/Row';
import Tappable from '../parts/Tappable';

const StealthButton = () => {
  const styles = useStyles();
  const isStealth = useSelector(selectIsStealth);
  const {run} = useTask();
  const tone = isStealth ? 'stealth' : 'onPrimary';
  return (
    <Tappable
      role="switch"
      aria-label="Stealth"
      aria-checked={isStealth}
      onPress={() => run(setStealth(!isStealth))}>
      <Row gap="tiny" style={[styles.pill, isStealth && styles.on]}>
        <Icon name="visibility-off" size={18} tone={tone} />
        <AppText
          kind="label"
          tone={tone}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {isStealth ? 'Stealth on' : 'Stealth'}
        </AppText>
      </Row>
    </Tappable>
  );
};

const useStyles = themedStyles(palette => ({
  pill: {
    marginRight: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.onPrimary,
  },
  on: {backgroundColor: palette.onPrimary},
}));

export default StealthButton;
