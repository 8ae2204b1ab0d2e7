import {useSelector} from 'react-redux';
import {selectIsOnline} from '../../redux/reducers/deviceReducer';
import Notice from './Notice';

const OfflineNotice = ({text}) =>
  !useSelector(selectIsOnline) && <Notice icon="cloud-off" text={text} />;

export default OfflineNotice;
