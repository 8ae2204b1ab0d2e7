import {loginSchema} from '@earshot/contract/account';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  signIn,
  signInWithPasskey,
  signUp,
} from '../../redux/actions/sessionActions';
import {selectSessionEnding} from '../../redux/reducers/sessionReducer';
import {useCheckedForm} from '../hooks/useCheckedForm';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import EmailField from '../parts/EmailField';
import LegalLinks from '../parts/LegalLinks';
import Notice from '../parts/Notice';
import OfflineNotice from '../parts/OfflineNotice';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import Segments from '../parts/Segments';
import SubmitButton from '../parts/SubmitButton';
import SecretField from './SecretField';

const MODES = [
  {value: true, label: 'I am new'},
  {value: false, label: 'I have an account'},
];

const SignInScreen = ({navigation, route}) => {
  // After a sign-out the app opens here, without passing the age gate.
  const birthDate = route.params?.birthDate;
  const hasExpired = useSelector(selectSessionEnding) === 'expired';
  const [isNew, setIsNew] = useState(Boolean(birthDate));
  const passkey = useTask();
  const form = useCheckedForm({
    schema: loginSchema,
    defaultValues: {email: '', password: ''},
    toThunk: values =>
      isNew ? signUp({...values, birthDate}) : signIn(values),
  });

  const changeMode = wantsNew =>
    wantsNew && !birthDate
      ? navigation.navigate('welcome')
      : setIsNew(wantsNew);

  return (
    <Page title="Sign in" isRoot={!birthDate}>
      {hasExpired && (
        <Notice text="Your session has ended. Sign in again to get back to your chats." />
      )}
      <OfflineNotice text="The first sign-in needs a connection. After that, Earshot works offline." />
      <Segments options={MODES} value={isNew} onChange={changeMode} />
      <Panel>
        <EmailField
          form={form}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <SecretField form={form} isNew={isNew} />
        <SubmitButton
          form={form}
          label={isNew ? 'Create account' : 'Sign in'}
          disabled={passkey.isBusy}
        />
      </Panel>
      {isNew ? (
        <AppText kind="detail" tone="muted" isCentred>
          By creating an account you agree to the terms. No one nearby ever sees
          this e-mail address.
        </AppText>
      ) : (
        <>
          <ActionButton
            kind="outline"
            icon="key"
            label="Sign in with a passkey"
            isBusy={passkey.isBusy}
            disabled={form.formState.isSubmitting}
            onPress={() => passkey.run(signInWithPasskey())}
          />
          <ActionButton
            kind="link"
            label="Forgot your password?"
            onPress={() =>
              navigation.navigate('forgotPassword', {
                email: form.getValues('email'),
              })
            }
          />
        </>
      )}
      <LegalLinks />
    </Page>
  );
};

export default SignInScreen;
