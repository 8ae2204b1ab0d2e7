import {useSelector} from 'react-redux';
import {openServerPage} from '../../redux/actions/deviceActions';
import {
  selectSessionEnding,
  selectSuspensionNotice,
} from '../../redux/reducers/sessionReducer';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import Notice from '../parts/Notice';

const TEXT_BY_ENDING = {
  expired: 'Your session has ended. Sign in again to get back to your chats.',
  notDeleted:
    'Nothing was deleted, because your session had ended. Sign in, and then delete your account again.',
};

// The server's own words are not kept over a restart. Signing in gives them again.
const SUSPENDED = 'You were signed out because your account was suspended.';

// Why the app is at Sign in, when the user did not choose to sign out.
const SessionEndedNotice = () => {
  const ending = useSelector(selectSessionEnding);
  const suspension = useSelector(selectSuspensionNotice) ?? SUSPENDED;
  const {run} = useTask();

  if (ending === 'suspended') {
    return (
      <Notice
        icon="block"
        text={`${suspension} Your matches and chats stay on this phone.`}>
        <ActionButton
          kind="outline"
          label="Contact support"
          onPress={() => run(openServerPage('/support'))}
        />
      </Notice>
    );
  }
  return ending in TEXT_BY_ENDING && <Notice text={TEXT_BY_ENDING[ending]} />;
};

export default SessionEndedNotice;
