import {logFault} from './logging.js';
import {Refusal, invalidInput} from './refusals.js';

const asRefusal = error => {
  if (error instanceof Refusal) {
    return error;
  }
  if (error.validation) {
    const [{instancePath, message}] = error.validation;
    const field = instancePath.split('/')[1];
    if (field && error.validationContext === 'body') {
      return invalidInput(message, field);
    }
  }
  if (error.statusCode === 413) {
    return new Refusal(413, 'too_large', 'That is too much to send at once.');
  }
  if (error.statusCode < 500) {
    return invalidInput('That request could not be read.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side.', {
    cause: error,
  });
};

// Sets the status and headers. The caller words the body, as JSON or as a page.
const startErrorReply = (error, reply) => {
  const refusal = asRefusal(error);
  if (refusal.cause) {
    logFault(reply.log, refusal.cause);
  }
  reply.code(refusal.status).headers(refusal.headers);
  return refusal;
};

const sendJsonError = (error, request, reply) => {
  const {code, message, field} = startErrorReply(error, reply);
  reply.send({error: code, message, field});
};

export {sendJsonError, startErrorReply};
