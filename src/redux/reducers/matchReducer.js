import {createSelector, createSlice} from '@reduxjs/toolkit';
import {countWaitingMessages, lastActivity} from '../../matching/matchState';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

const selectAll = createSelector(
  state => state.byKey,
  byKey =>
    Object.values(byKey).sort((a, b) => lastActivity(b) - lastActivity(a)),
);

const selectUnblocked = createSelector(selectAll, matches =>
  matches.filter(match => !match.isBlocked),
);

// A copy of what the radio has stored, kept up by radioActions.js.
const matchSlice = createSlice({
  name: 'matches',
  initialState: {byKey: {}, keysInRange: []},
  reducers: {
    changed: (state, {payload: matches}) => {
      matches.forEach(match => {
        state.byKey[match.peerKey] = match;
      });
    },
    removed: (state, {payload: peerKey}) => {
      delete state.byKey[peerKey];
    },
    rangeChanged: (state, {payload: keysInRange}) => ({...state, keysInRange}),
  },
  selectors: {
    selectMatch: (state, peerKey) => state.byKey[peerKey],
    selectIsInRange: (state, peerKey) => state.keysInRange.includes(peerKey),
    selectConnections: selectUnblocked,
    selectBlocked: createSelector(selectAll, matches =>
      matches.filter(match => match.isBlocked),
    ),
    selectNearby: createSelector(
      state => state.byKey,
      state => state.keysInRange,
      (byKey, keys) =>
        keys
          .map(key => byKey[key])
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
