import {FlatList, StyleSheet} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import {spacing} from '../../assets/spacing';
import {isCurrentMatch} from '../../matching/matchStatus';
import {activeTags} from '../../matching/tags';
import {selectTags} from '../../redux/reducers/intentReducer';
import {selectNearby} from '../../redux/reducers/matchReducer';
import {selectRoom} from '../../redux/reducers/radioReducer';
import AppText from '../parts/AppText';
import {scrolling} from '../parts/scrolling';
import Advice from './Advice';
import MatchCard from './MatchCard';
import NoMatches from './NoMatches';
import {listTitle} from './roomWording';
import ScanStatus from './ScanStatus';
import {useOutlook} from './useOutlook';
import {usePacedSelector} from './usePacedSelector';

const selectSurroundings = state => ({
  matches: selectNearby(state),
  room: selectRoom(state),
});

const isSameSurroundings = (one, other) =>
  one.room === other.room && shallowEqual(one.matches, other.matches);

const titleRow = (key, title) => (
  <AppText key={key} role="heading" kind="label" tone="muted">
    {title}
  </AppText>
);

const NearbyList = () => {
  const [{matches, room}, now] = usePacedSelector(
    selectSurroundings,
    isSameSurroundings,
  );
  const tags = activeTags(useSelector(selectTags), now);
  const hasTags = tags.length > 0;
  const current = matches.filter(match => isCurrentMatch(match, tags, now));
  const earlier = matches.filter(match => !isCurrentMatch(match, tags, now));
  const {advice, comingCount} = useOutlook({
    hasTags,
    people: room.people,
    shownCount: current.length,
  });

  const cardRow = match => (
    <MatchCard key={match.peerKey} match={match} tags={tags} now={now} />
  );
  const rows = [
    hasTags && titleRow('current', listTitle(current.length, comingCount)),
    ...current.map(cardRow),
    advice && <Advice key="advice" advice={advice} room={room} />,
    earlier.length > 0 && titleRow('earlier', 'Earlier matches nearby'),
    ...earlier.map(cardRow),
  ].filter(Boolean);

  return (
    <FlatList
      {...scrolling}
      aria-label="Matches nearby"
      data={matches.length > 0 ? rows : []}
      renderItem={({item}) => item}
      ListHeaderComponent={
        <ScanStatus tags={tags} heardCount={room.heardCount} now={now} />
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <NoMatches
          hasTags={hasTags}
          room={room}
          advice={advice}
          comingCount={comingCount}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.medium},
});

export default NearbyList;
