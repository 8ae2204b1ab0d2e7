import {palettes} from '../../src/assets/palette.js';
import {refusal} from './support/answers.js';
import {call} from './support/client.js';
import {serverForFile, startServer} from './support/servers.js';

const server = serverForFile({
  settings: {
    supportEmail: 'help@earshot.example',
    playStoreUrl: 'https://play.example/earshot',
  },
});

it.each([
  ['/', 'Meet the right people in the room'],
  ['/child-safety', 'Child safety'],
  ['/Privacy/', 'Privacy'],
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

it.each(['/privcy', '/events/1/2/3', '/%E0%A4%A'])(
  'gives a browser a page for the mistyped %s',
  async path => {
    const headers = {accept: 'text/html,application/xhtml+xml,*/*;q=0.8'};

    expect(
      await call(server, `GET ${path}`, undefined, {headers}),
    ).toMatchObject({
      status: 404,
      body: expect.stringContaining('<h1>Page not found</h1>'),
    });
  },
);

it('gives an API caller JSON for an unknown address', async () => {
  expect(await call(server, 'GET /privcy')).toMatchObject(
    refusal(404, 'not_found'),
  );
});

it('links only the stores that are set', async () => {
  const {body} = await call(server, 'GET /');

  expect(body.match(/Get it on [^<]+/g)).toEqual(['Get it on Google Play']);
});

it.each(['/support', '/child-safety'])(
  'links the support address on %s',
  async path => {
    const {body} = await call(server, `GET ${path}`);

    expect(body).toContain('href="mailto:help@earshot.example"');
  },
);

it('offers no support address when none is set', async () => {
  const {body} = await call(await startServer(), 'GET /support');

  expect(body).not.toContain('mailto:');
});

// `--on-primary: #ffffff;` gives {onPrimary: '#FFFFFF'}. A later value wins.
const coloursIn = css =>
  Object.fromEntries(
    [...css.matchAll(/--([\w-]+): (.+);/g)].map(([, name, colour]) => [
      name.replace(/-(.)/g, (_, letter) => letter.toUpperCase()),
      colour.replace(/#.+/, hex => hex.toUpperCase()),
    ]),
  );

it("uses the app's colours in both themes", async () => {
  const {body} = await call(server, 'GET /assets/style.css');
  const [lightRules] = body.split('@media (prefers-color-scheme: dark)');

  expect(palettes).toMatchObject({
    light: coloursIn(lightRules),
    dark: coloursIn(body),
  });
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
