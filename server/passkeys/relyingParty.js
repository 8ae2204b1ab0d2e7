const androidOrigin = fingerprint => {
  const digest = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${digest.toString('base64url')}`;
};

// Android names the app by its signing certificate. iOS names our domain, and
// never a port.
const relyingParty = ({publicUrl, androidCertSha256 = []}) => {
  const {hostname, origin} = new URL(publicUrl);
  return {
    id: hostname,
    origins: [
      origin,
      `https://${hostname}`,
      ...androidCertSha256.map(androidOrigin),
    ],
  };
};

export {relyingParty};
