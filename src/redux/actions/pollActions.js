import {SECOND} from '@earshot/contract/time';
import {attempt} from './errorActions';
import {watchChanges} from './watchActions';

// Timers count only the time that the phone is awake, and a phone in a pocket is
// awake for seconds at a time. One long timer could be hours late.
const POLL_INTERVAL = 3 * SECOND;

// Dispatches a thunk every few seconds while a selector holds, and once more
// when it stops holding. It ends when the account closes.
const pollWhile =
  (select, thunk) =>
  (dispatch, getState, {account, clock}) => {
    let timer = null;

    const poll = () => {
      clock.clearTimeout(timer);
      timer = select(getState()) ? clock.setTimeout(poll, POLL_INTERVAL) : null;
      dispatch(attempt(thunk));
    };

    account.onClose(() => clock.clearTimeout(timer));
    dispatch(watchChanges(select, poll));
    if (select(getState())) {
      poll();
    }
  };

export {pollWhile};
