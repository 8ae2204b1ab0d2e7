import {MINUTE, SECOND} from '@earshot/contract/time';
import {launchChromium} from '../../dev/chromium';
import {openPreview} from '../../dev/previewDriver';
import {runDev} from '../support/devCommand';
import {newTestDatabaseUrl} from '../support/testServer';

let dev, browser;
beforeAll(async () => {
  dev = await runDev(newTestDatabaseUrl());
  browser = await launchChromium();
});
afterAll(async () => {
  dev.stop();
  await browser.close();
});

const signUpAndSetIntent = async (phone, name) => {
  await phone.fill({Day: '1', Month: '2', Year: '1990'});
  await phone.press('Continue');
  await phone.fill({
    'E-mail': `${name}.login@example.com`,
    Password: 'a long password',
  });
  await phone.press('Create account');
  await phone.fill({
    'Display name': name,
    'Contact e-mail': `${name}@example.com`,
  });
  await phone.press(
    'Film',
    'Save',
    'Continue',
    'Not now',
    'Set intent',
    'coffee',
    'Save',
  );
  await phone.set('Internet', false);
};

it(
  'goes from sign-up to swapped contacts on the preview',
  async () => {
    const {
      android: cy,
      iphone: di,
      advance,
      errors,
    } = await openPreview(browser, dev.firstLine.split(' ').at(-1));
    await signUpAndSetIntent(cy, 'Cy');
    await signUpAndSetIntent(di, 'Di');
    await advance(30 * SECOND);

    await cy.press('Di, Excellent match', 'Send request');
    await di.press('Requests, 1 new', 'Accept');
    await di.fill({Message: 'Hello from the back row 👋'});
    await di.press('Send');
    await cy.press('Open chat');
    await cy.see('Hello from the back row 👋');

    await cy.press('Share contact');
    await di.press('Accept and share mine');

    expect(await cy.text('@example.com').innerText()).toBe('di@example.com');
    expect(await di.text('@example.com').innerText()).toBe('cy@example.com');
    expect(errors).toEqual([]);
  },
  4 * MINUTE,
);
