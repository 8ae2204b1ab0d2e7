import {createSelector, createSlice} from '@reduxjs/toolkit';
import {countWaitingMessages, lastActivity} from '../../matching/matchState';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

// Redux copies each object that it changes, so the matches are spread over
// sixteen, by the first hex digit of the peer's key.
const bucketOf = peerKey => peerKey[0];
const findMatch = (buckets, peerKey) => buckets[bucketOf(peerKey)]?.[peerKey];

const selectAll = createSelector(
  state => state.buckets,
  buckets =>
    Object.values(buckets)
      .flatMap(Object.values)
      .sort((a, b) => lastActivity(b) - lastActivity(a)),
);

const selectUnblocked = createSelector(selectAll, matches =>
  matches.filter(match => !match.isBlocked),
);

// The screens' copy of the stored matches, kept up by `followMatches`.
const matchSlice = createSlice({
  name: 'matches',
  initialState: {buckets: {}, keysInRange: []},
  reducers: {
    changed: (state, {payload: matches}) => {
      matches.forEach(match => {
        const bucket = bucketOf(match.peerKey);
        state.buckets[bucket] ??= {};
        state.buckets[bucket][match.peerKey] = match;
      });
    },
    removed: (state, {payload: peerKey}) => {
      delete state.buckets[bucketOf(peerKey)][peerKey];
    },
    rangeChanged: (state, {payload: keysInRange}) => ({...state, keysInRange}),
  },
  selectors: {
    selectMatch: (state, peerKey) => findMatch(state.buckets, peerKey),
    selectIsInRange: (state, peerKey) => state.keysInRange.includes(peerKey),
    selectConnections: selectUnblocked,
    selectBlocked: createSelector(selectAll, matches =>
      matches.filter(match => match.isBlocked),
    ),
    selectNearby: createSelector(
      state => state.buckets,
      state => state.keysInRange,
      (buckets, keys) =>
        keys
          .map(key => findMatch(buckets, key))
          .sort((a, b) => b.score - a.score || a.createdAt - b.createdAt),
    ),
    selectUnreadCount: createSelector(selectUnblocked, matches =>
      sum(matches.map(match => match.unreadCount)),
    ),
    selectWaitingCount: createSelector(selectUnblocked, matches =>
      sum(matches.map(countWaitingMessages)),
    ),
  },
});

const {
  selectMatch,
  selectIsInRange,
  selectConnections,
  selectBlocked,
  selectNearby,
  selectUnreadCount,
  selectWaitingCount,
} = matchSlice.selectors;

export {
  matchSlice,
  selectMatch,
  selectIsInRange,
  selectConnections,
  selectBlocked,
  selectNearby,
  selectUnreadCount,
  selectWaitingCount,
};
