import {useNavigation} from '@react-navigation/native';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {activeTags} from '../../matching/tags';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectObstacle} from '../../redux/selectors';
import {useNow} from '../hooks/useNow';
import ActionButton from '../parts/ActionButton';
import EmptyState from '../parts/EmptyState';
import Notice from '../parts/Notice';
import {scrolling} from '../parts/scrolling';
import Words from '../parts/Words';
import {plural} from '../wording';
import MatchCard from './MatchCard';
import ScanStatus from './ScanStatus';
import {useNearbyMatches} from './useNearbyMatches';

const NearbyList = () => {
  const navigation = useNavigation();
  const now = useNow();
  const tags = activeTags(useSelector(selectTags), now);
  const canScan = useSelector(selectObstacle) === null;
  const matches = useNearbyMatches();
  const hasMatches = matches.length > 0;

  const header = (
    <>
      <ScanStatus tags={tags} now={now} />
      {hasMatches && tags.length === 0 && (
        <Notice text="You have no tags on. Set an intent to find new people." />
      )}
      {hasMatches && (
        <Words kind="label" tone="muted">
          {plural(matches.length, 'match', 'matches')} nearby
        </Words>
      )}
    </>
  );

  const empty =
    tags.length > 0 ? (
      <EmptyState
        title="No one nearby matches yet."
        text="You can put the phone away. Earshot keeps looking."
      />
    ) : (
      <EmptyState
        title="What are you open to?"
        text="Earshot finds people only while you have tags on.">
        <ActionButton
          label="Choose tags"
          onPress={() => navigation.navigate('setIntent')}
        />
      </EmptyState>
    );

  return (
    <FlatList
      {...scrolling}
      data={matches}
      keyExtractor={match => match.peerKey}
      renderItem={({item}) => <MatchCard match={item} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={canScan ? empty : null}
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.medium},
});

export default NearbyList;
