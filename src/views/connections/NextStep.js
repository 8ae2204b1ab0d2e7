import {
  canChat,
  canRequest,
  isPaired,
  isPending,
} from '../../matching/matchState';
import {sendRequest} from '../../redux/actions/matchActions';
import {useAnnounced} from '../hooks/useAnnounced';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import AppText from '../parts/AppText';
import OpenChatButton from './OpenChatButton';
import RequestAnswer from './RequestAnswer';
import {describeRequest} from './requestWording';

// The main action on a match: ask, answer or chat.
const NextStep = ({match, isInRange, now}) => {
  const {run, isBusy} = useTask();
  const {peerKey} = match;
  const progress = isPaired(match)
    ? match.request && describeRequest(match, now)
    : 'You need to match again before you can chat.';
  useAnnounced(progress);

  if (canChat(match)) {
    return <OpenChatButton peerKey={peerKey} />;
  }
  return (
    <>
      {progress && (
        <AppText kind="label" tone="muted" isCentred>
          {progress}
        </AppText>
      )}
      {isPending(match, 'in', now) ? (
        <RequestAnswer peerKey={peerKey} />
      ) : (
        <ActionButton
          label="Send request"
          isBusy={isBusy}
          disabled={!isInRange || !canRequest(match, now)}
          onPress={() => run(sendRequest(peerKey))}
        />
      )}
    </>
  );
};

export default NextStep;
