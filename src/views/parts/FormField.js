import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import Labelled from './Labelled';
import TextBox from './TextBox';

const FormField = ({form, name, label, hint, ...props}) => {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        hasError={fieldState.invalid}
        style={props.multiline && styles.multiline}
        {...props}
      />
    </Labelled>
  );
};

const styles = StyleSheet.create({
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});

export default FormField;
