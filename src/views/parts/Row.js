import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';

// Children side by side. `gap` names a step in spacing.js.
const Row = ({gap = 'medium', wraps, style, ...props}) => (
  <View
    style={[styles.row, {gap: spacing[gap]}, wraps && styles.wraps, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wraps: {flexWrap: 'wrap'},
});

export default Row;
