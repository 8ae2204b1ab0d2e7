import {call} from './support/client.js';
import {serverForFile, startServer} from './support/servers.js';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = serverForFile({
  settings: {androidCertSha256: [FINGERPRINT], appleTeamId: 'ABCDE12345'},
});

describe('the association files', () => {
  it('give the Android app our links and passkeys', async () => {
    const {body} = await call(server, 'GET /.well-known/assetlinks.json');

    expect(body).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'app.earshot',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it('give the iOS app our /join links and passkeys', async () => {
    const {body} = await call(
      server,
      'GET /.well-known/apple-app-site-association',
    );

    expect(body).toEqual({
      applinks: {
        details: [
          {appIDs: ['ABCDE12345.app.earshot'], components: [{'/': '/join'}]},
        ],
      },
      webcredentials: {apps: ['ABCDE12345.app.earshot']},
    });
  });

  it('are absent until their settings are given', async () => {
    expect(
      await call(await startServer(), 'GET /.well-known/assetlinks.json'),
    ).toMatchObject({status: 404});
  });
});
