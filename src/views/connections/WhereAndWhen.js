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
          title={here.name}
          detail={
            here.isShared
              ? 'You are both at this event'
              : 'You are at this event'
          }
        />
      )}
      {event && event.name !== here?.name && (
        <InfoRow icon="event" title={event.name} detail="Where you met" />
      )}
      <InfoRow
        icon="schedule"
        title={`${dayName(createdAt, now)}, ${clockTime(createdAt)}`}
        detail="When you met"
      />
    </Panel>
  );
};

export default WhereAndWhen;
