import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import AppText from './AppText';
import ErrorText from './ErrorText';

// A field with its label above, and its error or hint below.
const Labelled = ({label, hint, error, children}) => (
  <View style={styles.field}>
    <AppText kind="label" tone="muted">
      {label}
    </AppText>
    {children}
    <ErrorText text={error} />
    {hint && !error && (
      <AppText kind="caption" tone="muted">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: spacing.tiny},
});

export default Labelled;
