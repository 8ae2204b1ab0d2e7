import {HOUR} from '@earshot/contract/time';
import {isTagOn} from '../../matching/tags';
import {storedIntent} from '../../storage/intentStorage';
import {createStoredSlice} from './storedSlice';

// The tags of one intent all start and end together.
const intentSlice = createStoredSlice({
  name: 'intent',
  stored: storedIntent,
  reducers: {
    chosen: (state, {payload: {labels, hours, now}}) => ({
      hours,
      checkedAt: now,
      tags: labels.map(label => ({
        label,
        startsAt: now,
        expiresAt: now + hours * HOUR,
        hasEnded: false,
      })),
    }),
    labelsReplaced: (state, {payload: labels}) => ({
      ...state,
      tags: labels.map(label => ({...state.tags[0], label})),
    }),
    // An end is stored, so that no later change of the clock can undo it.
    checked: (state, {payload: now}) => {
      state.checkedAt = now;
      for (const tag of state.tags) {
        tag.hasEnded = !isTagOn(tag, now);
      }
    },
    cutShort: state => {
      for (const tag of state.tags) {
        tag.hasEnded = true;
        tag.expiresAt = 0;
      }
    },
  },
  selectors: {
    selectIntent: state => state,
    selectTags: state => state.tags,
    selectIsIntentRunning: state => state.tags.some(tag => !tag.hasEnded),
  },
});

const {selectIntent, selectIsIntentRunning, selectTags} = intentSlice.selectors;

export {intentSlice, selectIntent, selectIsIntentRunning, selectTags};
