import {useSelector} from 'react-redux';
import {createMatchCounter} from '../../matching/score';
import {selectProfile} from '../../redux/reducers/profileReducer';
import {selectRoom} from '../../redux/reducers/radioReducer';
import IconLabel from '../parts/IconLabel';
import {forecast} from './roomWording';

// How many people nearby these tags would match, once the phone has met any.
const MatchForecast = ({labels}) => {
  const room = useSelector(selectRoom);
  const {interests} = useSelector(selectProfile);
  if (labels.length === 0 || room.people.length === 0) {
    return null;
  }
  const matchCount = createMatchCounter(interests, room.people)(labels);
  return (
    <IconLabel
      icon="group"
      tone={matchCount > 0 ? 'success' : 'muted'}
      text={forecast(room, matchCount)}
    />
  );
};

export default MatchForecast;
