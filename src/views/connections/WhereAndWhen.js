import {maskObscenity} from '../../utils/maskObscenity';
import InfoRow from '../parts/InfoRow';
import Panel from '../parts/Panel';
import {clockTime, dayName} from '../wording';

const WhereAndWhen = ({
  match: {currentEvent, event, createdAt},
  isInRange,
  now,
}) => {
  const here = isInRange ? currentEvent : null;
  return (
    <Panel>
      {here && (
        <InfoRow
          icon="event"
          title={maskObscenity(here.name)}
          detail={
            here.isShared
              ? 'You are both at this event'
              : 'You are at this event'
          }
        />
      )}
      {event && event.eventId !== here?.eventId && (
        <InfoRow
          icon="event"
          title={maskObscenity(event.name)}
          detail="Where you first matched"
        />
      )}
      <InfoRow
        icon="schedule"
        title={`${dayName(createdAt, now)}, ${clockTime(createdAt)}`}
        detail="When you first matched"
      />
    </Panel>
  );
};

export default WhereAndWhen;
