import {FlatList} from 'react-native';
import {useSelector} from 'react-redux';
import {unblockPeer} from '../../redux/actions/matchActions';
import {selectBlocked} from '../../redux/reducers/matchReducer';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import ButtonRow from '../parts/ButtonRow';
import EmptyState from '../parts/EmptyState';
import Panel from '../parts/Panel';
import PeerSummary from '../parts/PeerSummary';
import ScreenFrame from '../parts/ScreenFrame';
import {scrolling} from '../parts/scrolling';
import TitleBar from '../parts/TitleBar';

const BlockedScreen = ({navigation}) => {
  const blocked = useSelector(selectBlocked);
  const {run} = useTask();

  const renderPerson = ({item: match}) => (
    <Panel>
      <PeerSummary match={match} />
      <ButtonRow>
        <ActionButton
          kind="outline"
          label="Report"
          aria-label={`Report ${match.peerName}`}
          onPress={() =>
            navigation.navigate('report', {peerKey: match.peerKey})
          }
        />
        <ActionButton
          kind="outline"
          label="Unblock"
          aria-label={`Unblock ${match.peerName}`}
          onPress={() => run(unblockPeer(match.peerKey))}
        />
      </ButtonRow>
    </Panel>
  );

  return (
    <ScreenFrame>
      <TitleBar title="Blocked people" />
      <FlatList
        {...scrolling}
        data={blocked}
        keyExtractor={match => match.peerKey}
        renderItem={renderPerson}
        ListEmptyComponent={
          <EmptyState
            icon="block"
            title="No one is blocked"
            text="To block someone, open the menu on their match, request or chat."
          />
        }
      />
    </ScreenFrame>
  );
};

export default BlockedScreen;
