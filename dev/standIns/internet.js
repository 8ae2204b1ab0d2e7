// The `server` service of a simulated phone, which fails while it is offline.
const reachServer = (url, phone, {fetch, WebSocket}) => {
  const requireOnline = () => {
    if (!phone.isOnline()) {
      throw new Error('Network request failed');
    }
  };
  return {
    url,
    fetch: async (...request) => {
      requireOnline();
      return fetch(...request);
    },
    // Not an arrow function, since it is called with `new`.
    WebSocket: function (address) {
      requireOnline();
      return new WebSocket(address);
    },
  };
};

export {reachServer};
