const createReportApi = ({call}) => ({
  sendReport: report => call('POST', '/reports', report),
});

export {createReportApi};
