import {useSelector} from 'react-redux';
import {
  acceptEventLink,
  dismissEventLink,
} from '../../redux/actions/eventLinkActions';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';
import {selectHasEventKey} from '../../redux/reducers/eventReducer';
import {useAnnounced} from '../hooks/useAnnounced';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ButtonRow from '../parts/ButtonRow';
import Panel from '../parts/Panel';
import TitleAndDetail from '../parts/TitleAndDetail';
import EventSummary from './EventSummary';
import {maskEvent} from './maskEvent';

const wordingOf = ({status, code, error}, isOnline) => {
  switch (status) {
    case 'found':
      return {
        title: 'Unlock this event?',
        detail:
          'It helps you match with the people there. The organiser is not told who you are.',
      };
    case 'unlocked':
      return {title: 'You have already unlocked this event'};
    case 'unknown':
      return {
        title: 'This link does not work',
        detail: `No event has the code ${code}. It may have been replaced, so ask the organiser for the current link.`,
      };
    case 'broken':
      return {
        title: 'This link does not work',
        detail:
          'Its event code is missing or damaged. Scan the QR code again, or ask the organiser for the code.',
      };
    default:
      return isOnline && !error
        ? {title: 'Opening your event link…'}
        : {
            title: 'Your event link is saved',
            detail: `${isOnline ? error : 'Needs connection.'} Earshot will open it here as soon as it can.`,
          };
  }
};

const EventLinkPanel = ({link}) => {
  // Many people open the link in the invitation, and then scan the slide too.
  const status = useSelector(state =>
    selectHasEventKey(state, link.event?.eventKey) ? 'unlocked' : link.status,
  );
  const wording = wordingOf({...link, status}, useSelector(selectIsOnline));
  const {run, isBusy} = useTask();
  useAnnounced(wording.title);

  return (
    <Panel>
      <TitleAndDetail {...wording} />
      {link.event && <EventSummary event={maskEvent(link.event)} />}
      <ButtonRow>
        <ActionButton
          kind="outline"
          label={status === 'waiting' ? 'Forget the link' : 'Dismiss'}
          disabled={isBusy}
          onPress={() => run(dismissEventLink())}
        />
        {status === 'found' && (
          <ActionButton
            label="Unlock"
            isBusy={isBusy}
            onPress={() => run(acceptEventLink())}
          />
        )}
      </ButtonRow>
    </Panel>
  );
};

export default EventLinkPanel;
