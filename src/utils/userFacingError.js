// An error whose message is written for the user. `field` names the form
// field at fault, if one is.
class UserFacingError extends Error {
  constructor(message, {field, cause} = {}) {
    super(message);
    this.field = field;
    this.cause = cause;
  }
}

export {UserFacingError};
