import {existsSync} from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const findOnPath = () =>
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => COMMANDS.map(command => path.join(folder, command)))
    .find(file => existsSync(file));

const launchChromium = async () => {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
};

export {launchChromium};
