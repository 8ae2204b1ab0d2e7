import {StyleSheet, View} from 'react-native';
import {palette} from '../../assets/palette';
import {radius, spacing} from '../../assets/spacing';

// A white, raised card.
const Panel = ({style, ...props}) => (
  <View style={[styles.panel, style]} {...props} />
);

const styles = StyleSheet.create({
  panel: {
    gap: spacing.medium,
    padding: spacing.large,
    borderRadius: radius.panel,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  },
});

export default Panel;
