import {FlatList, StyleSheet} from 'react-native';
import {spacing} from '../../assets/spacing';
import {scrolling} from '../parts/scrolling';
import MatchCard from './MatchCard';
import NoMatches from './NoMatches';
import ScanStatus from './ScanStatus';
import {useNearbyMatches} from './useNearbyMatches';

const NearbyList = () => {
  const matches = useNearbyMatches();
  return (
    <FlatList
      {...scrolling}
      aria-label="Matches nearby"
      data={matches}
      keyExtractor={match => match.peerKey}
      renderItem={({item}) => <MatchCard match={item} />}
      ListHeaderComponent={<ScanStatus matchCount={matches.length} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={NoMatches}
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.medium},
});

export default NearbyList;
