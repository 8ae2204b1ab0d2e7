import {resetPasswordSchema} from '@earshot/contract/account';
import {resetPassword} from '../../redux/actions/sessionActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import AppText from '../parts/AppText';
import FormField from '../parts/FormField';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import SubmitButton from '../parts/SubmitButton';
import PasswordField from './PasswordField';

const NewPasswordScreen = ({route}) => {
  const {email} = route.params;
  const form = useCheckedForm({
    schema: resetPasswordSchema,
    defaultValues: {email, code: '', password: ''},
    toThunk: resetPassword,
  });

  return (
    <Page title="New password">
      <Panel>
        <AppText tone="muted">
          If {email} has an account, a code is on its way there. A new password
          signs your other phones out and removes your passkeys.
        </AppText>
        <FormField
          form={form}
          name="code"
          label="Code"
          inputMode="numeric"
          autoComplete="one-time-code"
        />
        <PasswordField form={form} label="New password" isNew />
        <SubmitButton form={form} label="Save and sign in" />
      </Panel>
      <AppText kind="detail" tone="muted" isCentred>
        No e-mail? Look in your spam folder, or go back and send a new code.
      </AppText>
    </Page>
  );
};

export default NewPasswordScreen;
