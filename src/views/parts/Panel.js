import {View} from 'react-native';
import {radius, spacing} from '../../assets/spacing';
import {themedStyles} from '../../assets/theme';

// A white, raised card.
const Panel = ({style, ...props}) => {
  const styles = useStyles();
  return <View style={[styles.panel, style]} {...props} />;
};

const useStyles = themedStyles(palette => ({
  panel: {
    gap: spacing.medium,
    padding: spacing.large,
    borderRadius: radius.panel,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
}));

export default Panel;
