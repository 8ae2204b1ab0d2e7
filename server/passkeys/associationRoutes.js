const APP_ID = 'app.earshot';

// The Android manifest says which paths open the app.
const androidAssociation = fingerprints => [
  {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: fingerprints,
    },
  },
];

const appleAssociation = teamId => {
  const appIDs = [`${teamId}.${APP_ID}`];
  return {
    applinks: {details: [{appIDs, components: [{'/': '/join'}]}]},
    webcredentials: {apps: appIDs},
  };
};

// The files that let the app use this domain's passkeys and open its /join links.
const associationRoutes = async (app, {androidCertSha256, appleTeamId}) => {
  if (androidCertSha256) {
    app.get('/.well-known/assetlinks.json', async () =>
      androidAssociation(androidCertSha256),
    );
  }
  if (appleTeamId) {
    app.get('/.well-known/apple-app-site-association', async () =>
      appleAssociation(appleTeamId),
    );
  }
};

export {associationRoutes};
