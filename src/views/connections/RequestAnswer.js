import {useNavigation} from '@react-navigation/native';
import {acceptRequest, declineRequest} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ButtonRow from '../parts/ButtonRow';

const RequestAnswer = ({peerKey}) => {
  const navigation = useNavigation();
  const {run, isBusy} = useTask();

  const accept = async () => {
    if (await run(acceptRequest(peerKey))) {
      navigation.navigate('chat', {peerKey});
    }
  };

  return (
    <ButtonRow>
      <ActionButton
        kind="outline"
        label="Decline"
        disabled={isBusy}
        onPress={() => run(declineRequest(peerKey))}
      />
      <ActionButton label="Accept" disabled={isBusy} onPress={accept} />
    </ButtonRow>
  );
};

export default RequestAnswer;
