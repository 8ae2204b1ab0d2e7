import {StyleSheet} from 'react-native';
import {canChat, deliveryState} from '../../matching/matchState';
import {sendAgain} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import SpeechBubble from '../parts/SpeechBubble';
import {timeLabel} from './messageTimes';

const STATE_LABELS = {
  queued: 'Queued',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Failed',
};

const MessageRow = ({match, message}) => {
  const {run, isBusy} = useTask();
  const state = message.fromSelf ? deliveryState(match, message) : null;
  const footnote = [timeLabel(message), STATE_LABELS[state]]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <SpeechBubble
        text={message.body}
        footnote={footnote}
        isOwn={message.fromSelf}
      />
      {state === 'failed' && canChat(match) && (
        <ActionButton
          kind="link"
          icon="refresh"
          label="Send again"
          isBusy={isBusy}
          onPress={() => run(sendAgain(match.peerKey, message))}
          style={styles.again}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  again: {alignSelf: 'flex-end'},
});

export default MessageRow;
