import {lastResetCode, logIn, signUp} from '../server/support/client.js';
import {serverForFile} from '../server/support/servers.js';
import {chromiumForFile} from '../support/chromium.js';

const server = serverForFile();
const openPage = chromiumForFile();

const NEW_PASSWORD = 'a brand new password';

let user;
let page;

const press = (role, name) =>
  Promise.all([
    page.waitForEvent('load'),
    page.getByRole(role, {name}).click(),
  ]);

const submitCode = async code => {
  await page.getByLabel('Code').fill(code);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await press('button', 'Change my password');
};

beforeEach(async () => {
  user = await signUp(server);
  page = await openPage(`${server.url}/delete-account`);
  await press('link', 'Reset it by e-mail');
  await page.getByLabel('E-mail address').fill(user.email);
  await press('button', 'Send code');
});

it('lets someone with no app reset their password, and so delete their account', async () => {
  await submitCode(lastResetCode(server, user));

  await press('link', 'delete your account');
  await page.getByLabel('E-mail address').fill(user.email);
  await page.getByLabel('Password').fill(NEW_PASSWORD);
  await page.getByLabel('Type DELETE').fill('DELETE');
  await press('button', 'Delete my account');

  expect(await page.title()).toContain('Account deleted');
});

it('says beside the code that it is wrong', async () => {
  await submitCode('00000000');

  expect(await page.locator('#code-error').innerText()).toContain('wrong');
});

it('takes the right code after a wrong one', async () => {
  await submitCode('00000000');

  await submitCode(lastResetCode(server, user));

  expect(await logIn(server, {...user, password: NEW_PASSWORD})).toMatchObject({
    status: 200,
  });
});

it('answers a form that is sent twice as it did the first time', async () => {
  await submitCode(lastResetCode(server, user));

  await page.reload();

  expect(await page.title()).toContain('Password changed');
});
