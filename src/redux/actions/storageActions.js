import {isEqual} from 'es-toolkit/predicate';
import {toastShown} from '../reducers/deviceReducer';
import {storedSlices} from '../reducers/rootReducer';

const loadStoredSlices =
  () =>
  async (dispatch, getState, {account}) => {
    for (const slice of storedSlices) {
      dispatch(
        slice.actions.loaded(await slice.stored.read(account.records())),
      );
    }
  };

// Stores what an action makes of its slice, and only then dispatches it. So the
// screens never show a change that a restart would undo.
const save =
  (slice, action) =>
  (dispatch, getState, {account}) => {
    const records = account.records();
    return account.serially(async () => {
      const previous = slice.selectSlice(getState());
      const next = slice.reducer(previous, action);
      await slice.stored.write(records, next, previous);
      dispatch(action);
    });
  };

// For a sync, which mostly brings nothing new.
const saveIfChanged = (slice, action) => async (dispatch, getState) => {
  const current = slice.selectSlice(getState());
  if (!isEqual(slice.reducer(current, action), current)) {
    await dispatch(save(slice, action));
  }
};

// For a change that must not wait for the disk, or depend on it.
const applyThenSave =
  (slice, action) =>
  (dispatch, getState, {account}) => {
    const records = account.records();
    dispatch(action);
    return account.serially(() =>
      slice.stored.write(records, slice.selectSlice(getState())),
    );
  };

const reportDamage =
  (recordName, error) =>
  (dispatch, getState, {log}) => {
    // The rest of a record's name can hold a peer's key.
    const [subject] = recordName.split('/');
    log.error(`A record is damaged (${subject})`, error);
    dispatch(
      toastShown(
        subject === 'preferences'
          ? 'Your settings were damaged. To be safe, stealth and the app lock are on.'
          : 'Some saved data was damaged and has been left out.',
      ),
    );
  };

export {applyThenSave, loadStoredSlices, reportDamage, save, saveIfChanged};
