import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import BandBadge from '../parts/BandBadge';
import IconLabel from '../parts/IconLabel';
import Panel from '../parts/Panel';
import PeerSummary from '../parts/PeerSummary';
import Pills from '../parts/Pills';
import Tappable from '../parts/Tappable';

const MatchCard = ({match}) => {
  const navigation = useNavigation();
  const {peerKey, peerName, band, sharedTags, currentEvent: event} = match;
  return (
    <Tappable
      aria-label={`${peerName}, ${band} match`}
      onPress={() => navigation.navigate('match', {peerKey})}>
      <Panel>
        <PeerSummary match={match}>
          <BandBadge band={band} />
        </PeerSummary>
        <Pills labels={sharedTags}>
          {event && (
            <IconLabel icon="event" text={event.name} style={styles.event} />
          )}
        </Pills>
      </Panel>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  event: {marginLeft: 'auto'},
});

export default memo(MatchCard);
