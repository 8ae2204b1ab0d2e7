import {MINUTE} from '@earshot/contract/time';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';
import {launchChromium} from '../../dev/chromium';
import {openPreview} from '../../dev/previewDriver';
import {signIn, signUp} from '../../dev/screenshots/steps';
import {runDev} from '../support/devCommand';
import {newTestDatabaseUrl} from '../support/testServer';

const NAME = `<b>Tom & Jo's</b> "100%" #1`;

let dev, browser, previewUrl;
beforeAll(async () => {
  dev = await runDev(newTestDatabaseUrl());
  previewUrl = dev.firstLine.split(' ').at(-1);
  browser = await launchChromium();
});
afterAll(async () => {
  dev.stop();
  await browser.close();
});

const scan = base64Png => {
  const {data, width, height} = PNG.sync.read(Buffer.from(base64Png, 'base64'));
  return jsQR(new Uint8ClampedArray(data), width, height).data;
};

it(
  "takes a new user from the organiser's picture to the event's tags",
  async () => {
    const {
      page,
      android: olga,
      iphone: sam,
      errors,
    } = await openPreview(browser, previewUrl);
    await signIn(olga, 'olga@example.com');
    await olga.press('Events', 'Organiser console', 'New event', 'Private');
    await olga.fill({'Event name': NAME, 'Suggested tags': 'soldering'});
    await olga.press('Save', 'Share picture');
    const shared = await page.getByText('sharedImage').textContent();
    const link = scan(JSON.parse(shared).sharedImage);

    await page.evaluate(url => window.room.phones.ios.openLink(url), link);
    await signUp(sam);
    await sam.see('Unlock this event?');
    await sam.press('Unlock');
    await sam.see(NAME);
    await sam.press('Choose your tags', 'soldering');

    expect(await sam.control('soldering').isChecked()).toBe(true);
    expect(errors).toEqual([]);
  },
  3 * MINUTE,
);

describe('the page for a phone without the app', () => {
  const readJoinPage = async fragment => {
    const page = await browser.newPage();
    await page.goto(new URL(`/join#${fragment}`, previewUrl).href);
    return page.locator('main').innerText();
  };

  it('shows the code', async () => {
    expect(await readJoinPage('acde-3479')).toContain('ACDE3479');
  });

  it('shows a message in place of an odd code', async () => {
    const text = await readJoinPage('<b>call-us-on-555</b>');

    expect(text).toContain('This link has no event code');
    expect(text).not.toContain('555');
  });
});
