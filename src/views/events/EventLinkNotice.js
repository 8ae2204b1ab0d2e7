import {useSelector} from 'react-redux';
import {selectWaitingCode} from '../../redux/reducers/eventLinkReducer';
import Notice from '../parts/Notice';

// For someone who opens an event link before they are signed in.
const EventLinkNotice = () =>
  useSelector(selectWaitingCode) && (
    <Notice
      icon="event"
      text="Your event link is saved. It opens once you are signed in."
    />
  );

export default EventLinkNotice;
