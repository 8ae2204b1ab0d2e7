import {lastExpiry} from '../../matching/tags';
import IconLabel from '../parts/IconLabel';
import Pills from '../parts/Pills';
import {timeLeft} from '../wording';

// The tags that are on. They end together, so one countdown serves them all.
const OwnTags = ({tags, now}) =>
  tags.length > 0 && (
    <Pills labels={tags.map(tag => tag.label)}>
      <IconLabel
        icon="schedule"
        text={`${timeLeft(lastExpiry(tags) - now)} left`}
      />
    </Pills>
  );

export default OwnTags;
