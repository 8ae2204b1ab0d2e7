import {isOnNow} from '../../matching/anchors';
import {useNow} from '../hooks/useNow';
import InfoRow from '../parts/InfoRow';
import {eventTimes} from '../wording';

const standingOf = (event, now) => {
  if (isOnNow(event, now)) {
    return 'On now';
  }
  return now < Date.parse(event.startsAt) ? 'Coming up' : 'Ended';
};

const EventSummary = ({event, children}) => (
  <InfoRow
    icon="event"
    title={event.name}
    detail={`${eventTimes(event)}\n${standingOf(event, useNow())}`}>
    {children}
  </InfoRow>
);

export default EventSummary;
