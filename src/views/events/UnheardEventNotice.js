import {useSelector} from 'react-redux';
import {selectEventsOnNow} from '../../redux/reducers/eventReducer';
import {selectObstacle} from '../../redux/selectors';
import {maskObscenity} from '../../utils/maskObscenity';
import {useNow} from '../hooks/useNow';
import Notice from '../parts/Notice';
import {isolated} from '../wording';

// For Radar. With Bluetooth off or refused, Radar names that cause instead.
const UnheardEventNotice = () => {
  const now = useNow();
  const obstacle = useSelector(selectObstacle);
  const event = useSelector(state =>
    selectEventsOnNow(state, now).find(
      ({isHeard, isOwn}) => !isHeard && !isOwn,
    ),
  );
  if (!event || obstacle) {
    return null;
  }
  return (
    <Notice
      icon="sensors-off"
      text={`${isolated(maskObscenity(event.name))} is on, but this phone hears none of its beacons. Matching still works. If you are there, tell the organiser.`}
    />
  );
};

export default UnheardEventNotice;
