import {Unreachable} from '../../api/apiErrors';
import {createSyncJob} from '../../api/syncJob';
import {selectIsOnScreen, selectIsOnline} from '../reducers/deviceReducer';
import {attempt, showError} from './errorActions';

// Calls `react` with the selected value now and at each change, for as long as
// the account is open.
const watch =
  (select, react) =>
  (dispatch, getState, {account, subscribe}) => {
    let value = select(getState());
    const run = () => dispatch(attempt(() => react(value)));
    const unsubscribe = subscribe(() => {
      const previous = value;
      value = select(getState());
      if (value !== previous) {
        run();
      }
    });
    account.onClose.push(unsubscribe);
    run();
  };

// Runs a thunk that talks to the server: on reconnecting, on coming back on
// screen, and when `selectUnsent` gives something new to send.
const keepSynced =
  (thunk, selectUnsent = () => null) =>
  (dispatch, getState, services) => {
    const job = createSyncJob(
      services,
      () => selectIsOnline(getState()) && dispatch(thunk),
      error => !(error instanceof Unreachable) && dispatch(showError(error)),
    );
    services.account.onClose.push(job.stop);

    let hasStarted = false;
    for (const select of [selectIsOnline, selectIsOnScreen, selectUnsent]) {
      dispatch(watch(select, value => hasStarted && value && job.run()));
    }
    hasStarted = true;
    job.run();
  };

export {keepSynced, watch};
