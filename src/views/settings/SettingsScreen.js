import {useSelector} from 'react-redux';
import {turnOffLock, turnOnLock} from '../../redux/actions/lockActions';
import {savePreferences} from '../../redux/actions/preferenceActions';
import {selectPreferences} from '../../redux/reducers/preferenceReducer';
import {selectProfile} from '../../redux/reducers/profileReducer';
import {useTask} from '../hooks/useTask';
import AppText from '../parts/AppText';
import Avatar from '../parts/Avatar';
import Icon from '../parts/Icon';
import LegalLinks from '../parts/LegalLinks';
import MenuRow from '../parts/MenuRow';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import Row from '../parts/Row';
import RowGroup from '../parts/RowGroup';
import SwitchRow from '../parts/SwitchRow';
import Tappable from '../parts/Tappable';
import TitleAndDetail from '../parts/TitleAndDetail';
import AccountRows from './AccountRows';
import NotificationsRow from './NotificationsRow';

const SettingsScreen = ({navigation}) => {
  const {displayName, headline} = useSelector(selectProfile);
  const {locksApp, hasAdConsent} = useSelector(selectPreferences);
  const {run} = useTask();
  const leadingTo = screen => ({
    leadsOn: true,
    onPress: () => navigation.navigate(screen),
  });

  return (
    <Page title="Settings" isRoot>
      <Tappable
        aria-label="Edit profile"
        onPress={() => navigation.navigate('editProfile')}>
        <Panel>
          <Row>
            <Avatar name={displayName} size={56} />
            <TitleAndDetail title={displayName} detail={headline} />
            <Icon name="edit" />
          </Row>
        </Panel>
      </Tappable>
      <RowGroup>
        <SwitchRow
          icon="fingerprint"
          label="Unlock with face or fingerprint"
          isOn={locksApp}
          onChange={isOn => run(isOn ? turnOnLock() : turnOffLock())}
        />
        <NotificationsRow />
        <SwitchRow
          icon="campaign"
          label="Ad consent"
          detail={
            hasAdConsent
              ? 'On: ads may be personalised for you.'
              : 'Off: any ads you see are not personalised.'
          }
          isOn={hasAdConsent}
          onChange={isOn => run(savePreferences({hasAdConsent: isOn}))}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon="help"
          label="Assistant"
          detail="Ask how Earshot works."
          {...leadingTo('assistant')}
        />
        <MenuRow
          icon="podcasts"
          label="Organiser console"
          {...leadingTo('organiser')}
        />
        <MenuRow
          icon="block"
          label="Blocked people"
          {...leadingTo('blocked')}
        />
        <MenuRow
          icon="troubleshoot"
          label="Diagnostics"
          {...leadingTo('diagnostics')}
        />
      </RowGroup>
      <AccountRows />
      <AppText kind="detail" tone="muted" isCentred>
        Your profile goes with you to a new phone. Matches, chats and blocks
        stay on this one.
      </AppText>
      <LegalLinks />
    </Page>
  );
};

export default SettingsScreen;
