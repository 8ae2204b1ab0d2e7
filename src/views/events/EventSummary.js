import {isOnNow} from '../../matching/anchors';
import {useNow} from '../hooks/useNow';
import Fact from '../parts/Fact';
import {eventTimes} from '../wording';

const standingOf = (event, now) => {
  if (isOnNow(event, now)) {
    return 'On now';
  }
  return now < Date.parse(event.startsAt) ? 'Coming up' : 'Ended';
};

const EventSummary = ({event, children}) => (
  <Fact
    icon="event"
    title={event.name}
    detail={`${eventTimes(event)}\n${standingOf(event, useNow())}`}>
    {children}
  </Fact>
);

export default EventSummary;
