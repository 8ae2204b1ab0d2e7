import {useSelector} from 'react-redux';
import {canChat, matchState} from '../../matching/matchState';
import {openTags} from '../../matching/matchStatus';
import {selectTags} from '../../redux/reducers/intentReducer';
import {useNow} from '../hooks/useNow';
import Icon from '../parts/Icon';
import InfoRow from '../parts/InfoRow';
import MenuRow from '../parts/MenuRow';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import RowGroup from '../parts/RowGroup';
import Tappable from '../parts/Tappable';
import ObstacleNotice from '../radar/ObstacleNotice';
import ContactRows from './ContactRows';
import InCommon from './InCommon';
import MatchPortrait from './MatchPortrait';
import NextStep from './NextStep';
import PeerMenu from './PeerMenu';
import WhereAndWhen from './WhereAndWhen';
import {withMatch} from './withMatch';

const MatchScreen = ({navigation, match, isInRange, obstacle}) => {
  const now = useNow();
  const {peerKey, note} = match;
  const stillOpen = openTags(match, useSelector(selectTags), now);
  const hasClosedChat = !canChat(match) && match.messageCount > 0;

  return (
    <Page
      title="Match"
      headerButton={<PeerMenu match={match} />}
      footer={<NextStep match={match} isInRange={isInRange} now={now} />}>
      <MatchPortrait
        match={match}
        state={matchState(match, isInRange, now)}
        isCurrent={stillOpen.length > 0}
        obstacle={obstacle}
      />
      {obstacle && <ObstacleNotice obstacle={obstacle} />}
      {match.contact.revealedAt && <ContactRows match={match} />}
      {hasClosedChat && (
        <RowGroup>
          <MenuRow
            leadsOn
            icon="forum"
            label="Read your chat"
            onPress={() => navigation.navigate('chat', {peerKey}, {pop: true})}
          />
        </RowGroup>
      )}
      <InCommon match={match} openTags={isInRange ? stillOpen : []} />
      <WhereAndWhen match={match} isInRange={isInRange} now={now} />
      <Tappable onPress={() => navigation.navigate('note', {peerKey})}>
        <Panel>
          <InfoRow
            icon="sticky-note-2"
            title="Private note"
            detail={note || 'Add something to remember them by.'}>
            <Icon name="edit" />
          </InfoRow>
        </Panel>
      </Tappable>
    </Page>
  );
};

export default withMatch(MatchScreen);
