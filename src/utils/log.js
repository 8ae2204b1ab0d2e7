import {describeError} from './describeError';

const MAX_LINES = 300;

// The `log` service. Diagnostics shows and shares it, so callers pass fixed
// phrases, never a name, tag, message, key, id or address. It lives in memory.
const createLog = ({clock}) => {
  const lines = [];
  const counts = {};

  const add = (level, text) => {
    lines.push({time: clock.now(), level, text});
    if (lines.length > MAX_LINES) {
      lines.shift();
    }
  };

  return {
    info: text => add('info', text),
    error: (text, error) => add('error', `${text}: ${describeError(error)}`),
    count: name => {
      counts[name] = (counts[name] ?? 0) + 1;
    },
    read: () => ({lines: [...lines], counts: {...counts}}),
  };
};

export {createLog};
