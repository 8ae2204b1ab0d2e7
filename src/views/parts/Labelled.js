import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import ErrorText from './ErrorText';
import Words from './Words';

// A field with its label above, and its error or hint below.
const Labelled = ({label, hint, error, children}) => (
  <View style={styles.field}>
    <Words kind="label" tone="muted">
      {label}
    </Words>
    {children}
    <ErrorText text={error} />
    {hint && !error && (
      <Words kind="caption" tone="muted">
        {hint}
      </Words>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.tiny},
});

export default Labelled;
