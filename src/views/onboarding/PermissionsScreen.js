import {askForBluetooth} from '../../redux/actions/preferenceActions';
import {useServices} from '../hooks/useServices';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import InfoRow from '../parts/InfoRow';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import {LOCKED_IPHONE_LIMIT} from '../radar/obstacles';

const FOR_EVERYONE = [
  {
    icon: 'bluetooth',
    title: 'Bluetooth finds the people near you',
    detail:
      'Matching and chat go straight from phone to phone, with no internet.',
  },
  {
    icon: 'visibility',
    title: 'What others receive',
    detail:
      'While you have tags on, nearby Earshot users receive your name, headline, tags and interests. Your matches do at any time. Contact details go only when you both agree. Stealth hides you with one tap.',
  },
];

const BY_PLATFORM = {
  android: {
    icon: 'location-off',
    title: 'Why Android asks for location',
    detail:
      'Android allows Bluetooth scanning only with the location permission, so choose Precise. Earshot never reads or stores your position.',
  },
  ios: {
    icon: 'screen-lock-portrait',
    title: 'When your iPhone is locked',
    detail: LOCKED_IPHONE_LIMIT,
  },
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
      {[...FOR_EVERYONE, BY_PLATFORM[platform]].map(fact => (
        <Panel key={fact.title}>
          <InfoRow {...fact} />
        </Panel>
      ))}
    </Page>
  );
};

export default PermissionsScreen;
