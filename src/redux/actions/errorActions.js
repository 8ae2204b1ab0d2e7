import {SessionEnded} from '../../api/session';
import {UserFacingError} from '../../utils/userFacingError';
import {toastShown} from '../reducers/deviceReducer';

// Logs an error, and gives the words that the user should see for it. Any error
// but a UserFacingError is a bug, and its own message would mean nothing to them.
const explainError =
  error =>
  (dispatch, getState, {log}) => {
    const isExpected = error instanceof UserFacingError;
    log.error(isExpected ? 'An action failed' : 'Unexpected error', error);
    return isExpected ? error.message : 'Something went wrong. Try again.';
  };

const showError = error => dispatch => {
  const message = dispatch(explainError(error));
  // The Sign in screen says that by itself.
  if (!(error instanceof SessionEnded)) {
    dispatch(toastShown(message));
  }
};

// Dispatches a thunk, shows any failure, and resolves to whether it worked.
const attempt = thunk => async dispatch => {
  try {
    await dispatch(thunk);
    return true;
  } catch (error) {
    dispatch(showError(error));
    return false;
  }
};

export {attempt, explainError, showError};
