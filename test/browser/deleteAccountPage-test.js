import {refusal} from '../server/support/answers.js';
import {atOnce, logIn, refresh, signUp} from '../server/support/client.js';
import {serverForFile} from '../server/support/servers.js';
import {chromiumForFile} from '../support/chromium.js';

const server = serverForFile();
const openPage = chromiumForFile();

let user;
let page;
beforeEach(async () => {
  user = await signUp(server);
  page = await openPage(`${server.url}/delete-account`);
});

const submit = async changes => {
  const {email, password, word} = {...user, word: 'DELETE', ...changes};
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Type DELETE').fill(word);
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', {name: 'Delete my account'}).click(),
  ]);
};

it('check 11: deleting the account on the web makes the old credentials fail', async () => {
  await submit();

  expect(await page.getByRole('heading', {level: 1}).innerText()).toBe(
    'Account deleted',
  );
  expect(await logIn(server, user)).toMatchObject(
    refusal(401, 'invalid_credentials'),
  );
  expect(await refresh(server, user)).toMatchObject(
    refusal(401, 'account_deleted'),
  );
});

it('keeps the account until DELETE is typed', async () => {
  await submit({word: 'yes'});

  expect(await page.getByText('Type DELETE to confirm.').isVisible()).toBe(
    true,
  );
  expect(await logIn(server, user)).toMatchObject({status: 200});
});

it('says that the password is wrong, and keeps the address', async () => {
  await submit({password: 'not my password'});

  expect(await page.getByRole('alert').innerText()).toContain(
    'password is wrong',
  );
  expect(await page.getByLabel('E-mail address').inputValue()).toBe(user.email);
});

it("shares the app's limit on guessing", async () => {
  await atOnce(10, () => logIn(server, {...user, password: 'a wrong guess'}));

  await submit();

  expect(await page.getByRole('alert').innerText()).toContain('Too many tries');
});

it('shows typed markup as text', async () => {
  const email = '"><h1>Call this number</h1>';

  await submit({email});

  expect(await page.getByLabel('E-mail address').inputValue()).toBe(email);
  expect(await page.getByRole('heading', {level: 1}).count()).toBe(1);
});
