import {useSelector} from 'react-redux';
import {lastExpiry} from '../../matching/tags';
import {selectEventNames} from '../../redux/reducers/eventReducer';
import {selectRadioStatus} from '../../redux/reducers/radioReducer';
import {maskObscenity} from '../../utils/maskObscenity';
import IconLabel from '../parts/IconLabel';
import Pills from '../parts/Pills';
import {timeLeft} from '../wording';

const selectEventsHeard = state =>
  selectRadioStatus(state)
    .eventIds.map(id => selectEventNames(state).get(id))
    .join(', ');

// The tags that are on, with the one countdown that they share, and the events
// whose beacons this phone hears.
const TagsAndEvents = ({tags, now}) => {
  const events = useSelector(selectEventsHeard);
  const hasTags = tags.length > 0;
  const isAtEvent = events !== '';
  if (!hasTags && !isAtEvent) {
    return null;
  }
  return (
    <Pills labels={tags.map(tag => tag.label)}>
      {hasTags && (
        <IconLabel
          icon="schedule"
          text={`${timeLeft(lastExpiry(tags) - now)} left`}
        />
      )}
      {isAtEvent && (
        <IconLabel icon="event" text={`At ${maskObscenity(events)}`} />
      )}
    </Pills>
  );
};

export default TagsAndEvents;
