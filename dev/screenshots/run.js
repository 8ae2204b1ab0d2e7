import {randomBytes} from 'node:crypto';
import {readdir, rm} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {launchChromium} from '../chromium.js';
import {dropDatabase, localDatabaseUrl} from '../database.js';
import {startDevServer} from '../devServer.js';
import {openPreview} from '../previewDriver.js';

const HEIGHT_BY_WIDTH = {320: 568, 390: 780};
const VARIANTS = [
  '320-light',
  '320-dark',
  '390-light',
  '390-dark',
  '320-light-large',
  '390-dark-large',
];
const NOT_TOURS = ['run', 'steps'];
const FADE_TIME = 350;

const {values: chosen} = parseArgs({
  options: {
    tour: {type: 'string', multiple: true},
    variant: {type: 'string', multiple: true, default: VARIANTS},
  },
});

// Each other file here exports one tour, which starts on two fresh phones.
const listTours = async () =>
  (await readdir(new URL('.', import.meta.url)))
    .map(file => file.replace('.js', ''))
    .filter(name => !NOT_TOURS.includes(name));

const captureTour = async (browser, name, variant) => {
  const [tour] = Object.values(await import(`./${name}.js`));
  const [width, colorScheme, isLarge] = variant.split('-');
  const folder = `build/screenshots/${variant}/${name}`;
  await rm(folder, {recursive: true, force: true});

  const databaseUrl = localDatabaseUrl(
    `earshot_screenshots_${randomBytes(4).toString('hex')}`,
  );
  const server = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
  });
  const preview = await openPreview(
    browser,
    server.previewUrl + (isLarge ? '?fontScale=2' : ''),
    {deviceScaleFactor: 2, colorScheme},
  );
  await preview.page.addStyleTag({
    content: `iframe {width: ${width}px !important; height: ${HEIGHT_BY_WIDTH[width]}px !important}`,
  });

  let count = 0;
  const shoot = async (state, phone = preview.android) => {
    count += 1;
    await preview.page.waitForTimeout(FADE_TIME);
    await phone.frame.screenshot({
      path: `${folder}/${String(count).padStart(2, '0')}-${state}.png`,
    });
  };

  try {
    await tour({...preview, phone: preview.android, shoot, databaseUrl});
  } catch (error) {
    await shoot('where-the-tour-stopped');
    throw error;
  } finally {
    console.log(`${count} screenshots in ${folder}`, ...preview.errors);
    await preview.page.close();
    await server.close();
    await dropDatabase(databaseUrl);
  }
};

const browser = await launchChromium();
try {
  for (const name of chosen.tour ?? (await listTours())) {
    await Promise.all(
      chosen.variant.map(variant => captureTour(browser, name, variant)),
    );
  }
} finally {
  await browser.close();
}
