import {askForBluetooth} from '../../redux/actions/preferenceActions';
import {useServices} from '../hooks/useServices';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import InfoRow from '../parts/InfoRow';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import {LOCKED_IPHONE_LIMIT} from '../radar/obstacles';

const BLUETOOTH = {
  icon: 'bluetooth',
  title: 'Bluetooth finds people',
  detail:
    'It carries your chats too. Earshot goes on scanning in the background while you have tags on, a recent chat or a message to deliver.',
};

// Google Play wants the words "location" and "when the app is closed" to be read
// before the prompt, so this stands where no one has to scroll to it.
const BY_PLATFORM = {
  android: {
    icon: 'location-off',
    title: 'Android asks for location',
    detail:
      'It needs the Precise location permission for that scan, even when the app is closed. Earshot never reads or stores your position.',
  },
  ios: {
    icon: 'screen-lock-portrait',
    title: 'Locked iPhones',
    detail: LOCKED_IPHONE_LIMIT,
  },
};

const WHAT_IS_SHARED = {
  icon: 'visibility',
  title: 'What others receive',
  detail:
    'While you have tags on, nearby Earshot users receive your name, headline, tags and interests. With no tags on, only people you have matched with receive your name, headline and interests. Contact details go only when you both agree. Stealth hides you with one tap.',
};

const PermissionsScreen = () => {
  const {platform} = useServices();
  const {run, isBusy} = useTask();
  return (
    <Page
      title="Permissions"
      isRoot
      footer={
        <ActionButton
          label="Continue"
          isBusy={isBusy}
          onPress={() => run(askForBluetooth())}
        />
      }>
      {[BLUETOOTH, BY_PLATFORM[platform], WHAT_IS_SHARED].map(point => (
        <Panel key={point.title}>
          <InfoRow {...point} />
        </Panel>
      ))}
    </Page>
  );
};

export default PermissionsScreen;
