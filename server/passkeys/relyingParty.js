const APP_ID = 'app.earshot';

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

const androidAssociation = ({androidCertSha256}) =>
  androidCertSha256 && [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertSha256,
      },
    },
  ];

const appleAssociation = ({appleTeamId}) =>
  appleTeamId && {webcredentials: {apps: [`${appleTeamId}.${APP_ID}`]}};

export {androidAssociation, appleAssociation, relyingParty};
