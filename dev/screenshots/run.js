import {rm} from 'node:fs/promises';
import {launchChromium} from '../chromium.js';
import {dropDatabase, localDatabaseUrl} from '../database.js';
import {startDevServer} from '../devServer.js';
import {openPreview} from '../previewDriver.js';
import {tourEndings} from './endings.js';
import {tourEvents} from './events.js';
import {tourMeeting} from './meeting.js';
import {tourOnboarding} from './onboarding.js';
import {tourRadar} from './radar.js';
import {tourSettings} from './settings.js';

const FOLDER = 'build/screenshots';
const SIZES = [
  {width: 320, height: 568},
  {width: 390, height: 780},
];
const TOURS = [
  tourOnboarding,
  tourRadar,
  tourMeeting,
  tourEvents,
  tourSettings,
  tourEndings,
];
const FADE_TIME = 350;

const captureAll = async (browser, {width, height}) => {
  const databaseUrl = localDatabaseUrl(`earshot_screenshots_${width}`);
  await dropDatabase(databaseUrl);
  const server = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
  });
  const preview = await openPreview(browser, server.previewUrl, {
    deviceScaleFactor: 2,
  });
  await preview.page.addStyleTag({
    content: `iframe {width: ${width}px !important; height: ${height}px !important}`,
  });

  let count = 0;
  const shoot = async (name, phone = preview.android) => {
    count += 1;
    await preview.page.waitForTimeout(FADE_TIME);
    await phone.frame.screenshot({
      path: `${FOLDER}/${width}/${String(count).padStart(2, '0')}-${name}.png`,
    });
  };

  try {
    for (const tour of TOURS) {
      await tour({...preview, phone: preview.android, shoot});
    }
  } catch (error) {
    await shoot('where-the-tour-stopped');
    throw error;
  } finally {
    await preview.page.close();
    await server.close();
    await dropDatabase(databaseUrl);
  }
  console.log(`${count} screenshots in ${FOLDER}/${width}`, ...preview.errors);
};

await rm(FOLDER, {recursive: true, force: true});
const browser = await launchChromium();
try {
  await Promise.all(SIZES.map(size => captureAll(browser, size)));
} finally {
  await browser.close();
}
