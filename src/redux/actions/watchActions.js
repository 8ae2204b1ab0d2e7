import {addListener} from '@reduxjs/toolkit';
import {Unreachable} from '../../api/apiErrors';
import {createSyncJob} from '../../api/syncJob';
import {selectIsOnScreen, selectIsOnline} from '../reducers/deviceReducer';
import {attempt, showError} from './errorActions';

// Calls `onChange` with each new value of a selector, until the account closes.
const watchChanges =
  (select, onChange) =>
  (dispatch, getState, {account}) => {
    const stopListening = dispatch(
      addListener({
        predicate: (action, state, previous) =>
          select(state) !== select(previous),
        effect: () => dispatch(attempt(() => onChange(select(getState())))),
      }),
    );
    account.onClose(stopListening);
  };

// The same, starting with the present value.
const watch = (select, onValue) => (dispatch, getState) => {
  dispatch(watchChanges(select, onValue));
  dispatch(attempt(() => onValue(select(getState()))));
};

// Runs a thunk that talks to the server: now, on reconnecting, on coming back
// on screen, and when `selectUnsent` gives something new to send.
const keepSynced =
  (subject, thunk, selectUnsent = () => null) =>
  (dispatch, getState, {account, clock, crypto, log}) => {
    const job = createSyncJob(
      {clock, crypto},
      () => selectIsOnline(getState()) && dispatch(thunk),
      error =>
        error instanceof Unreachable
          ? log.error(`Syncing the ${subject} failed`, error)
          : dispatch(showError(error)),
    );
    account.onClose(job.stop);

    for (const select of [selectIsOnline, selectIsOnScreen, selectUnsent]) {
      dispatch(watchChanges(select, value => value && job.run()));
    }
    job.run();
  };

export {keepSynced, watch, watchChanges};
