import {palette} from '../../src/assets/palette.js';
import {call} from './support/client.js';
import {serverForFile, startServer} from './support/servers.js';

const server = serverForFile({
  settings: {supportEmail: 'help@earshot.example'},
});

it.each([
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy'],
  ['/support', 'Support'],
  ['/delete-account', 'Delete your account'],
])('serves %s to anyone', async (path, title) => {
  expect(await call(server, `GET ${path}`)).toMatchObject({
    status: 200,
    headers: {'content-type': 'text/html; charset=utf-8'},
    body: expect.stringContaining(`<h1>${title}</h1>`),
  });
});

it('links the support address', async () => {
  const {body} = await call(server, 'GET /support');

  expect(body).toContain('href="mailto:help@earshot.example"');
});

it('offers no support address when none is set', async () => {
  const {body} = await call(await startServer(), 'GET /support');

  expect(body).not.toContain('mailto:');
});

it("uses only the app's colours", async () => {
  const {body} = await call(server, 'GET /assets/style.css');

  expect(Object.values(palette)).toEqual(
    expect.arrayContaining(body.toUpperCase().match(/#[0-9A-F]{6}/g)),
  );
});

it.each(['/terms', '/health', '/nowhere'])(
  'sends security headers with %s',
  async path => {
    const {headers} = await call(server, `GET ${path}`);

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  },
);
