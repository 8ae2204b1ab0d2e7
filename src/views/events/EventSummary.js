import {useNow} from '../hooks/useNow';
import InfoRow from '../parts/InfoRow';
import {eventStatus, eventTimes} from './eventWording';

const EventSummary = ({event, children}) => {
  const now = useNow();
  return (
    <InfoRow
      icon={event.cancelledAt ? 'event-busy' : 'event'}
      title={event.name}
      detail={`${eventTimes(event, now)}\n${eventStatus(event, now)}`}>
      {children}
    </InfoRow>
  );
};

export default EventSummary;
