import {useSelector} from 'react-redux';
import {selectIsOrganiser} from '../../redux/reducers/profileReducer';
import BecomeOrganiser from './BecomeOrganiser';
import OwnEventList from './OwnEventList';

const OrganiserScreen = () =>
  useSelector(selectIsOrganiser) ? <OwnEventList /> : <BecomeOrganiser />;

export default OrganiserScreen;
