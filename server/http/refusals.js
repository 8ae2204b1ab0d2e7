// An answer that we mean to give. The app shows its message as it stands.
class Refusal extends Error {
  constructor(status, code, message, {field, headers = {}, cause} = {}) {
    super(message);
    Object.assign(this, {status, code, field, headers, cause});
  }
}

const invalidInput = (message, field) =>
  new Refusal(400, 'invalid_input', message, {field});

const invalidCredentials = message =>
  new Refusal(401, 'invalid_credentials', message);

const unauthorized = () =>
  new Refusal(401, 'unauthorized', 'Your session has ended. Sign in again.');

const accountDeleted = () =>
  new Refusal(401, 'account_deleted', 'This account has been deleted.');

const notFound = (message, field) =>
  new Refusal(404, 'not_found', message, {field});

const limitReached = message => new Refusal(409, 'limit_reached', message);

const unavailable = cause =>
  new Refusal(
    503,
    'unavailable',
    'Earshot is unavailable just now. Try again in a moment.',
    {cause},
  );

export {
  Refusal,
  accountDeleted,
  invalidCredentials,
  invalidInput,
  limitReached,
  notFound,
  unauthorized,
  unavailable,
};
