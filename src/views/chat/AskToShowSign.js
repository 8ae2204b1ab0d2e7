import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {deliveryState} from '../../matching/matchState';
import {sendMessage} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import Notice from '../parts/Notice';

// Asks the peer, in the chat, to hold up the same sign.
const AskToShowSign = ({match, isInRange, obstacle, signName}) => {
  const {run, isBusy} = useTask();
  const [message, setMessage] = useState(null);

  if (!isInRange) {
    return (
      <Notice
        icon="bluetooth-disabled"
        text={`${obstacle?.title ?? 'They are out of range'}, so you cannot ask them to show theirs.`}
      />
    );
  }
  if (message) {
    return deliveryState(match, message) === 'delivered' ? (
      <Notice icon="done" text="Asked in the chat" />
    ) : (
      <Notice icon="schedule" text="Your message has not reached them yet." />
    );
  }

  const text = `I am holding up a ${signName}. Tap “Find each other” to show yours.`;
  const ask = async dispatch =>
    setMessage(await dispatch(sendMessage(match.peerKey, text)));
  return (
    <ActionButton
      kind="outline"
      label="Ask them to show theirs"
      isBusy={isBusy}
      onPress={() => run(ask)}
      style={styles.ask}
    />
  );
};

const styles = StyleSheet.create({
  ask: {borderWidth: 0},
});

export default AskToShowSign;
