import {limits} from '@earshot/contract/limits';
import {useState} from 'react';
import FormField from '../parts/FormField';
import IconButton from '../parts/IconButton';

const SecretField = ({form, label = 'Password', isNew}) => {
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      form={form}
      name="password"
      label={label}
      hint={isNew && `At least ${limits.passwordLength.min} characters.`}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={form.submit}>
      <IconButton
        icon={isShown ? 'visibility-off' : 'visibility'}
        label={isShown ? 'Hide password' : 'Show password'}
        onPress={() => setIsShown(!isShown)}
      />
    </FormField>
  );
};

export default SecretField;
