import {loginSchema} from '@earshot/contract/account';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {signInWithPasskey} from '../../redux/actions/passkeyActions';
import {signIn, signUp} from '../../redux/actions/sessionActions';
import {selectHasPasskeys} from '../../redux/reducers/deviceReducer';
import EventLinkNotice from '../events/EventLinkNotice';
import {useCheckedForm} from '../hooks/useCheckedForm';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import EmailField from '../parts/EmailField';
import LegalLinks from '../parts/LegalLinks';
import OfflineNotice from '../parts/OfflineNotice';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import Segments from '../parts/Segments';
import SubmitButton from '../parts/SubmitButton';
import PasswordField from './PasswordField';
import SessionEndedNotice from './SessionEndedNotice';
import {useIsFirstScreen} from './useIsFirstScreen';

const MODES = [
  {value: true, label: 'I am new'},
  {value: false, label: 'I have an account'},
];

const SignInScreen = ({navigation, route}) => {
  // Someone who has an account comes here without passing the age gate.
  const birthDate = route.params?.birthDate;
  const isFirstScreen = useIsFirstScreen();
  const hasPasskeys = useSelector(selectHasPasskeys);
  const [isNew, setIsNew] = useState(Boolean(birthDate));
  const passkey = useTask();
  const form = useCheckedForm({
    schema: loginSchema,
    defaultValues: {email: '', password: ''},
    toThunk: values =>
      isNew ? signUp({...values, birthDate}) : signIn(values),
  });

  const changeMode = wantsNew => {
    form.clearErrors();
    if (wantsNew && !birthDate) {
      navigation.navigate('welcome', undefined, {pop: true});
    } else {
      setIsNew(wantsNew);
    }
  };

  return (
    <Page title={isNew ? 'New account' : 'Sign in'} isRoot={isFirstScreen}>
      {!isNew && <SessionEndedNotice />}
      <OfflineNotice
        text={`${isNew ? 'Creating an account' : 'Signing in'} needs a connection. After that, Earshot works offline.`}
      />
      <EventLinkNotice />
      <Segments options={MODES} value={isNew} onChange={changeMode} />
      <Panel>
        <EmailField
          form={form}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField form={form} isNew={isNew} />
        <SubmitButton
          form={form}
          label={isNew ? 'Create account' : 'Sign in'}
          disabled={passkey.isBusy}
        />
      </Panel>
      {isNew ? (
        <AppText kind="detail" tone="muted" isCentred>
          By creating an account you agree to the terms. No one nearby sees this
          e-mail address unless you share it.
        </AppText>
      ) : (
        <>
          {hasPasskeys && (
            <ActionButton
              kind="outline"
              icon="key"
              label="Sign in with a passkey"
              isBusy={passkey.isBusy}
              disabled={form.formState.isSubmitting}
              onPress={() => passkey.run(signInWithPasskey())}
            />
          )}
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
