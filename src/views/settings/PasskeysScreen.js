import {ActivityIndicator} from 'react-native';
import {usePalette} from '../../assets/theme';
import {addPasskey, removePasskey} from '../../redux/actions/passkeyActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import EmptyState from '../parts/EmptyState';
import Page from '../parts/Page';
import PasskeyRow from './PasskeyRow';
import {usePasskeyList} from './usePasskeyList';

const EXPLANATION =
  'A passkey signs you in with your face, fingerprint or passcode, with no password to type.';

// From its id, so that removing one passkey renames no other.
const nameOf = ({id}) =>
  `Passkey ${id.replace(/[-_]/g, '').slice(0, 4).toUpperCase()}`;

const PasskeysScreen = () => {
  const palette = usePalette();
  const {passkeys, error, reload} = usePasskeyList();
  const {run, isBusy} = useTask();

  // Also after a failure, since the server may have acted before the answer was lost.
  const change = thunk => run(thunk).then(reload);

  const addButton = (
    <ActionButton
      icon="add"
      label="Add a passkey"
      isBusy={isBusy}
      onPress={() => change(addPasskey())}
    />
  );

  return (
    <Page title="Passkeys" footer={passkeys && addButton}>
      {!passkeys && !error && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={palette.accent}
        />
      )}
      {error && (
        <EmptyState
          icon="cloud-off"
          title="Your passkeys could not be loaded"
          text={error}>
          <ActionButton kind="outline" label="Try again" onPress={reload} />
        </EmptyState>
      )}
      {passkeys?.length === 0 && (
        <EmptyState icon="key" title="No passkeys yet" text={EXPLANATION} />
      )}
      {passkeys?.length > 0 && (
        <AppText kind="detail" tone="muted">
          {EXPLANATION}
        </AppText>
      )}
      {passkeys?.map(passkey => (
        <PasskeyRow
          key={passkey.id}
          passkey={passkey}
          name={nameOf(passkey)}
          disabled={isBusy}
          onRemove={() => change(removePasskey(passkey.id))}
        />
      ))}
    </Page>
  );
};

export default PasskeysScreen;
