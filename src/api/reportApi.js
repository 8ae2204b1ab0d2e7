const createReportApi = ({call}) => ({
  sendReport: report => call('POST', '/reports', report),
  getServerKey: async () => (await call('GET', '/peer-keys/server')).publicKey,
  registerPeerKey: claim => call('POST', '/peer-keys', claim),
});

export {createReportApi};
