import {SessionEnded} from '../../api/session';
import {Refusal} from '../../basics/refusal';
import {toastShown} from '../reducers/deviceReducer';

const showTrouble = error => dispatch => {
  if (!(error instanceof Refusal)) {
    console.error(error);
    dispatch(toastShown('Something went wrong. Try again.'));
  } else if (!(error instanceof SessionEnded)) {
    dispatch(toastShown(error.message));
  }
};

// Dispatches a thunk, shows any failure, and resolves to whether it worked.
const attempt = thunk => async dispatch => {
  try {
    await dispatch(thunk);
    return true;
  } catch (error) {
    dispatch(showTrouble(error));
    return false;
  }
};

export {attempt, showTrouble};
