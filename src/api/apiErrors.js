import {UserFacingError} from '../utils/userFacingError';

// No usable answer came from the server, which may or may not have acted. The
// same call may work later. `status` is that of whatever answered in its place.
class Unreachable extends UserFacingError {
  constructor(message, {status, cause} = {}) {
    super(message, {cause});
    this.status = status;
  }
}

// Our own server said no, in words for the user.
class ApiError extends UserFacingError {
  constructor(status, {error, message, field}) {
    super(message, {field});
    this.status = status;
    this.code = error;
  }
}

const NEEDS_CONNECTION = 'Needs connection. Check the internet and try again.';

const hasStatus = (error, ...statuses) =>
  error instanceof ApiError && statuses.includes(error.status);

// For `.catch()`: turns the given refusals into null.
const nullOn =
  (...statuses) =>
  error => {
    if (hasStatus(error, ...statuses)) {
      return null;
    }
    throw error;
  };

export {NEEDS_CONNECTION, ApiError, Unreachable, hasStatus, nullOn};
