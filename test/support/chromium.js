import {launchChromium} from '../../dev/chromium.js';

// One Chromium for the tests of a file. Gives `openPage(url, options)`, whose
// page shares nothing with any other and closes when its test ends.
const chromiumForFile = () => {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  afterAll(() => browser.close());

  return async (url, options) => {
    const page = await browser.newPage(options);
    await page.goto(url);
    return page;
  };
};

export {chromiumForFile};
