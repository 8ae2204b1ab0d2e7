import closeWithGrace from 'close-with-grace';
import {buildServer} from './app.js';
import {smtpMailer} from './auth/smtpMailer.js';
import {migrate} from './database/migrate.js';
import {logFault} from './http/logging.js';
import {runCommand} from './runCommand.js';
import {readSettings} from './settings.js';

runCommand('The server cannot start.', async () => {
  const settings = readSettings(process.env);
  await runCommand('The database at DATABASE_URL cannot be migrated.', () =>
    migrate(settings.databaseUrl),
  );
  const app = await buildServer({
    settings,
    clock: {now: Date.now},
    sendMail: settings.smtpUrl && smtpMailer(settings),
    logger: true,
  });
  closeWithGrace({logger: false}, async ({err}) => {
    if (err) {
      logFault(app.log, err);
    }
    app.log.info('stopping');
    await app.close();
  });
  await app.listen({host: settings.host, port: settings.port});
});
