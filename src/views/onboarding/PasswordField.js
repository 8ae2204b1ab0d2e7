import {limits} from '@earshot/contract/limits';
import {useState} from 'react';
import FormField from '../parts/FormField';
import IconButton from '../parts/IconButton';

const PasswordField = ({form, isNew, ...props}) => {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      form={form}
      name="password"
      label="Password"
      hint={isNew && `At least ${limits.passwordLength.min} characters.`}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      {...props}>
      <IconButton
        icon={isShown ? 'visibility-off' : 'visibility'}
        label={isShown ? 'Hide password' : 'Show password'}
        onPress={() => setIsShown(!isShown)}
      />
    </FormField>
  );
};

export default PasswordField;
