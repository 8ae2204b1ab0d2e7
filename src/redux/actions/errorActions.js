import {SessionEnded} from '../../api/session';
import {UserFacingError} from '../../utils/userFacingError';
import {toastShown} from '../reducers/deviceReducer';

const showError = error => dispatch => {
  if (!(error instanceof UserFacingError)) {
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
    dispatch(showError(error));
    return false;
  }
};

export {attempt, showError};
