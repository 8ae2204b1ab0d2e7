import {storedSlices} from '../reducers/rootReducer';

const loadStoredSlices =
  () =>
  async (dispatch, getState, {account}) => {
    for (const slice of storedSlices) {
      dispatch(slice.actions.loaded(await slice.stored.read(account.records)));
    }
  };

// Stores what an action makes of its slice, and only then dispatches it. So the
// screens never show a change that a restart would undo.
const save =
  (slice, action) =>
  (dispatch, getState, {account}) =>
    account.serially(async () => {
      const next = slice.reducer(slice.selectSlice(getState()), action);
      await slice.stored.write(account.records, next);
      dispatch(action);
    });

export {loadStoredSlices, save};
