import {listensUntil} from '../../matching/matchState';
import {useNow} from '../hooks/useNow';
import Notice from '../parts/Notice';
import {clockTime} from '../wording';

const whatDeliveryNeeds = (match, now) => {
  const until = listensUntil(match);
  const when = now < until ? `After ${clockTime(until)}, they` : 'They';
  return `Messages wait for up to 24 hours, and go when you are near each other again. ${when} must also have Earshot open or a tag on.`;
};

// Why messages wait, for an open chat with someone who is not in range.
const DeliveryNotice = ({match, obstacle}) => {
  const now = useNow();
  return (
    <Notice
      icon="schedule"
      text={
        obstacle
          ? `${obstacle.title}. Until that changes, messages wait for up to 24 hours.`
          : whatDeliveryNeeds(match, now)
      }
    />
  );
};

export default DeliveryNotice;
