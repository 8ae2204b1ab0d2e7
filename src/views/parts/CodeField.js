import FormField from './FormField';

// For text that the keyboard must leave alone.
const CodeField = ({form, ...props}) => (
  <FormField
    form={form}
    autoCapitalize="characters"
    autoComplete="off"
    autoCorrect={false}
    onSubmitEditing={form.submit}
    {...props}
  />
);

export default CodeField;
