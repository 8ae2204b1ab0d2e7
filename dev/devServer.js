import {buildServer} from '../server/app.js';
import {migrate} from '../server/database/migrate.js';
import {createDatabaseIfMissing} from './database.js';
import {addPreviewRoutes} from './previewRoutes.js';
import {addSampleData} from './sampleData.js';

const DEV_SECRET = 'a secret for development only, 0123456789';

const printMail = async ({to, subject, text}) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);

// The real server over plain http, with the test logins and the preview.
const startDevServer = async ({databaseUrl, host, port}) => {
  await createDatabaseIfMissing(databaseUrl).catch(error => {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  await migrate(databaseUrl);

  const settings = {databaseUrl, secret: DEV_SECRET};
  const app = await buildServer({
    settings,
    clock: {now: Date.now},
    sendMail: printMail,
  });
  addPreviewRoutes(app, () => sampleData);
  const sampleData = await addSampleData(app);

  await app.listen({host, port});
  settings.publicUrl = `http://localhost:${app.server.address().port}`;
  return {
    previewUrl: `${settings.publicUrl}/preview`,
    close: () => app.close(),
  };
};

export {startDevServer};
