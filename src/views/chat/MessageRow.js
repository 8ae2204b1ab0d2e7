import {StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import {canChat, deliveryState} from '../../matching/matchState';
import {sendAgain} from '../../redux/actions/matchActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import SpeechBubble from '../parts/SpeechBubble';
import {clockTime} from '../wording';

const STATE_LABELS = {
  queued: 'Queued',
  sent: 'Sent',
  delivered: 'Delivered',
  failed: 'Failed',
};

// `dayLabel` is given for the first message of a day.
const MessageRow = ({match, message, dayLabel}) => {
  const {run, isBusy} = useTask();
  const state = message.fromSelf ? deliveryState(match, message) : null;
  const footnote = [clockTime(message.sentAt), STATE_LABELS[state]]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      {dayLabel && (
        <AppText
          role="heading"
          kind="caption"
          tone="muted"
          isCentred
          style={styles.day}>
          {dayLabel}
        </AppText>
      )}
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
  day: {paddingVertical: spacing.small},
  again: {alignSelf: 'flex-end'},
});

export default MessageRow;
