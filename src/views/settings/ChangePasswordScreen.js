import {changePasswordSchema} from '@earshot/contract/account';
import {openServerPage} from '../../redux/actions/deviceActions';
import {changePassword} from '../../redux/actions/sessionActions';
import {useCheckedForm} from '../hooks/useCheckedForm';
import {useTask} from '../hooks/useTask';
import PasswordField from '../onboarding/PasswordField';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import FormPage from '../parts/FormPage';
import OfflineNotice from '../parts/OfflineNotice';
import Panel from '../parts/Panel';

const ChangePasswordScreen = ({navigation}) => {
  const {run} = useTask();
  const form = useCheckedForm({
    schema: changePasswordSchema,
    defaultValues: {currentPassword: '', password: ''},
    toThunk: changePassword,
    onDone: () => navigation.goBack(),
  });

  return (
    <FormPage form={form} title="Change password">
      <OfflineNotice text="Changing your password needs a connection." />
      <Panel>
        <AppText tone="muted">
          A new password signs your other phones out. This one stays signed in,
          and any passkeys go on working.
        </AppText>
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField form={form} label="New password" isNew />
      </Panel>
      <ActionButton
        kind="link"
        role="link"
        label="Forgot your password?"
        onPress={() => run(openServerPage('/reset-password'))}
      />
    </FormPage>
  );
};

export default ChangePasswordScreen;
