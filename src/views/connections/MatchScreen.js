import {matchState} from '../../matching/matchState';
import {useNow} from '../hooks/useNow';
import AppText from '../parts/AppText';
import Icon from '../parts/Icon';
import InfoRow from '../parts/InfoRow';
import Page from '../parts/Page';
import Panel from '../parts/Panel';
import Pills from '../parts/Pills';
import Tappable from '../parts/Tappable';
import ContactRows from './ContactRows';
import MatchPortrait from './MatchPortrait';
import NextStep from './NextStep';
import PeerMenu from './PeerMenu';
import WhereAndWhen from './WhereAndWhen';
import {withMatch} from './withMatch';

const MatchScreen = ({navigation, match, isInRange}) => {
  const now = useNow();
  const {peerKey, sharedTags, sharedInterests, note} = match;

  return (
    <Page
      title="Match"
      headerButton={<PeerMenu match={match} />}
      footer={<NextStep match={match} isInRange={isInRange} now={now} />}>
      <MatchPortrait match={match} state={matchState(match, isInRange, now)} />
      {match.contact.revealedAt && <ContactRows match={match} />}
      <Panel>
        <AppText kind="label" tone="muted">
          You are both open to
        </AppText>
        <Pills labels={sharedTags} />
        {sharedInterests.length > 0 && (
          <>
            <AppText kind="label" tone="muted">
              Shared interests
            </AppText>
            <Pills labels={sharedInterests} isMuted />
          </>
        )}
      </Panel>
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
