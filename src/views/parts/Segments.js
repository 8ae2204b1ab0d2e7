import {View} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';
import AppText from './AppText';
import Tappable from './Tappable';

// One choice of a few, each `{value, label}`.
const Segments = ({options, value, onChange}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.group}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}>
            <AppText
              kind="button"
              tone={isChosen ? 'onPrimary' : 'text'}
              isCentred>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(palette => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    // It shows through the gaps as lines, also when the segments wrap.
    backgroundColor: palette.outline,
    gap: 1,
  },
  segment: {
    flexGrow: 1,
    minWidth: 64,
    backgroundColor: palette.surface,
    padding: spacing.tiny,
  },
  chosen: {backgroundColor: palette.primary},
}));

export default Segments;
