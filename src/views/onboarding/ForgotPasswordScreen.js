import {forgotPasswordSchema} from '@earshot/contract/account';
import {sendResetCode} from '../../redux/actions/sessionActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import AppText from '../parts/AppText';
import EmailField from '../parts/EmailField';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import SubmitButton from '../parts/SubmitButton';

const ForgotPasswordScreen = ({navigation, route}) => {
  const form = useCheckedForm({
    schema: forgotPasswordSchema,
    defaultValues: {email: route.params.email},
    toThunk: sendResetCode,
    onDone: () =>
      navigation.navigate('newPassword', {
        email: form.getValues('email').trim(),
      }),
  });

  return (
    <Page title="Reset password">
      <Panel>
        <AppText tone="muted">
          We will e-mail you a code that lets you choose a new password.
        </AppText>
        <EmailField
          form={form}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label="Send code" />
      </Panel>
    </Page>
  );
};

export default ForgotPasswordScreen;
