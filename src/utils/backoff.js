// How long to wait after so many failures in a row. It doubles each time, less
// up to a half by chance, so that phones that failed together part ways.
const backoffDelay = (crypto, failures, {first, longest}) => {
  const pause = Math.min(first * 2 ** (failures - 1), longest);
  return pause * (1 - crypto.randomBytes(1)[0] / 512);
};

export {backoffDelay};
