import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/spacing';
import ErrorText from './ErrorText';
import TextBox from './TextBox';
import Words from './Words';

const FormField = ({form, name, label, hint, ...props}) => {
  const {field, fieldState} = useController({control: form.control, name});
  const error = fieldState.error?.message;
  return (
    <View style={styles.field}>
      <Words kind="label" tone="muted">
        {label}
      </Words>
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        hasError={Boolean(error)}
        style={props.multiline && styles.multiline}
        {...props}
      />
      <ErrorText text={error} />
      {hint && !error && (
        <Words kind="caption" tone="muted">
          {hint}
        </Words>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.tiny},
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});

export default FormField;
