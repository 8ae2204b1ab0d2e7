import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {hasContactDetails} from '../../chat/contacts';
import {offerContact} from '../../redux/actions/matchActions';
import {selectProfile} from '../../redux/reducers/profileReducer';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';

const ShareContactButton = ({peerKey, ...props}) => {
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);
  const {run, isBusy} = useTask();

  const share = () =>
    hasContactDetails(profile)
      ? run(offerContact(peerKey))
      : navigation.navigate('ownContact', {peerKey});

  return <ActionButton isBusy={isBusy} onPress={share} {...props} />;
};

export default ShareContactButton;
