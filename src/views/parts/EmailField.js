import FormField from './FormField';

const EmailField = props => (
  <FormField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
