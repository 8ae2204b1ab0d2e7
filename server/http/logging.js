// The route's pattern and never the address asked for, which names an event.
const logCall = async (request, reply) => {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'call',
  );
};

// The message is left out: PostgreSQL, mail servers and JSON.parse all quote
// their input in it.
const describeFault = ({name, code, message, stack = '', cause}) => ({
  name,
  code,
  frames: stack.replace(message, '').match(/(?<=^ +at ).+/gm),
  cause: cause && describeFault(cause),
});

const logFault = (log, error) =>
  log.error({fault: describeFault(error)}, 'fault');

export {logCall, logFault};
