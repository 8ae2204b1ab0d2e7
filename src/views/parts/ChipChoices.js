import {TOUCH_SIZE, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Tappable from './Tappable';

const ChipChoices = ({options, chosen, onChange}) => {
  const styles = useStyles();
  return (
    <Row gap="small" wraps>
      {options.map(option => {
        const isChosen = chosen.includes(option);
        const toggled = isChosen
          ? chosen.filter(other => other !== option)
          : [...chosen, option];
        return (
          <Tappable
            key={option}
            role="checkbox"
            aria-label={option}
            aria-checked={isChosen}
            onPress={() => onChange(toggled)}
            style={[styles.chip, isChosen && styles.chosen]}>
            {isChosen && <Icon name="check" size={16} tone="onPrimary" />}
            <AppText
              tone={isChosen ? 'onPrimary' : 'text'}
              style={styles.label}>
              {option}
            </AppText>
          </Tappable>
        );
      })}
    </Row>
  );
};

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    maxWidth: '100%',
    paddingHorizontal: spacing.large,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: palette.faint,
    backgroundColor: palette.surface,
  },
  chosen: {borderColor: palette.primary, backgroundColor: palette.primary},
  label: {fontWeight: '500'},
}));

export default ChipChoices;
