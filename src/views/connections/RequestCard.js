import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {canChat, isPending} from '../../matching/matchState';
import {maskObscenity} from '../../utils/maskObscenity';
import Panel from '../parts/Panel';
import PeerSummary from '../parts/PeerSummary';
import Pills from '../parts/Pills';
import Row from '../parts/Row';
import Tappable from '../parts/Tappable';
import OpenChatButton from './OpenChatButton';
import PeerMenu from './PeerMenu';
import RequestAnswer from './RequestAnswer';
import {describeRequest} from './requestWording';

const RequestCard = ({match, now}) => {
  const navigation = useNavigation();
  const {peerKey, peerName, peerHeadline, sharedTags} = match;
  const needsAnswer = isPending(match, 'in', now);
  const progress = describeRequest(match, now);

  return (
    <Panel>
      <Row gap="small">
        <Tappable
          aria-label={`${peerName}, ${progress}`}
          onPress={() => navigation.navigate('match', {peerKey})}
          style={styles.person}>
          <PeerSummary
            match={match}
            detail={needsAnswer ? maskObscenity(peerHeadline) : progress}
          />
        </Tappable>
        <PeerMenu match={match} tone="muted" />
      </Row>
      {needsAnswer && <Pills labels={sharedTags} />}
      {needsAnswer && <RequestAnswer peerKey={peerKey} />}
      {canChat(match) && <OpenChatButton peerKey={peerKey} kind="outline" />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  person: {flex: 1},
});

export default RequestCard;
