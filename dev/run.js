import {localDatabaseUrl} from './database.js';
import {startDevServer} from './devServer.js';

try {
  const {previewUrl} = await startDevServer({
    databaseUrl: process.env.DATABASE_URL || localDatabaseUrl('earshot_dev'),
    // The test logins are no secret, so other machines get in only by HOST.
    host: process.env.HOST || 'localhost',
    port: Number(process.env.PORT || 4000),
  });
  console.log(`Earshot is running at ${previewUrl}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
