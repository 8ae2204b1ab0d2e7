import {turnOffLock, turnOnLock} from '../../redux/actions/lockActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import Page from '../parts/Page';

const LockOfferScreen = () => {
  const {run, isBusy} = useTask();
  const choices = (
    <>
      <ActionButton
        label="Turn on"
        disabled={isBusy}
        onPress={() => run(turnOnLock())}
      />
      <ActionButton
        kind="link"
        label="Not now"
        disabled={isBusy}
        onPress={() => run(turnOffLock())}
      />
    </>
  );
  return (
    <Page title="App lock" isRoot footer={choices}>
      <EmptyState
        icon="fingerprint"
        title="Unlock with face or fingerprint?"
        text="To keep your chats private, Earshot then locks after a minute away, and your passcode works too. It goes on finding people while it is locked."
      />
    </Page>
  );
};

export default LockOfferScreen;
