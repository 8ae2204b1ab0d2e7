import {useNavigation} from '@react-navigation/native';
import ActionButton from '../parts/ActionButton';

const OpenChatButton = ({peerKey, kind}) => {
  const navigation = useNavigation();
  return (
    <ActionButton
      kind={kind}
      label="Open chat"
      onPress={() => navigation.navigate('chat', {peerKey}, {pop: true})}
    />
  );
};

export default OpenChatButton;
