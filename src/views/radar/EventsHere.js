import {useSelector} from 'react-redux';
import {selectEventNames} from '../../redux/reducers/eventReducer';
import {selectRadioStatus} from '../../redux/reducers/radioReducer';
import {maskObscenity} from '../../utils/maskObscenity';
import IconLabel from '../parts/IconLabel';

// The events whose beacons this phone hears.
const EventsHere = () => {
  const {eventIds} = useSelector(selectRadioStatus);
  const namesById = useSelector(selectEventNames);
  const names = eventIds.map(id => namesById.get(id)).join(', ');
  return (
    names !== '' && (
      <IconLabel icon="event" text={`At ${maskObscenity(names)}`} />
    )
  );
};

export default EventsHere;
