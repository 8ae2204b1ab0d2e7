import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import {openTags} from '../../matching/matchStatus';
import {maskObscenity} from '../../utils/maskObscenity';
import MatchStatus, {statusLabel} from '../connections/MatchStatus';
import BandBadge from '../parts/BandBadge';
import IconLabel from '../parts/IconLabel';
import Panel from '../parts/Panel';
import PeerSummary from '../parts/PeerSummary';
import Pills from '../parts/Pills';
import Row from '../parts/Row';
import Tappable from '../parts/Tappable';

// An earlier match has no band, and shows the tags that the two met on.
// Shared tags are in the user's own words, so they need no masking.
const MatchCard = ({match, tags, now}) => {
  const navigation = useNavigation();
  const {peerKey, peerName, band, currentEvent: event} = match;
  const sharedNow = openTags(match, tags, now);
  const isCurrent = sharedNow.length > 0;
  const labels = isCurrent ? sharedNow : match.metOnTags;

  return (
    <Tappable
      aria-label={`${peerName}, ${isCurrent ? band : 'earlier'} match`}
      accessibilityHint={statusLabel(match, now)}
      onPress={() => navigation.navigate('match', {peerKey})}>
      <Panel>
        <PeerSummary match={match}>
          {isCurrent && <BandBadge band={band} />}
        </PeerSummary>
        <Pills labels={labels} isMuted={!isCurrent}>
          <Row gap="small" wraps style={styles.details}>
            {isCurrent && event && (
              <IconLabel icon="event" text={maskObscenity(event.name)} />
            )}
            <MatchStatus match={match} now={now} style={styles.status} />
          </Row>
        </Pills>
      </Panel>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  details: {flexGrow: 1, flexShrink: 1},
  status: {marginLeft: 'auto'},
});

// `now` is new at each render of the list, and seldom changes a card.
const looksTheSame = (one, other) =>
  one.match === other.match &&
  shallowEqual(one.tags, other.tags) &&
  statusLabel(one.match, one.now) === statusLabel(other.match, other.now);

export default memo(MatchCard, looksTheSame);
