import {randomBytes} from 'node:crypto';
import {createDatabase, localDatabaseUrl} from '../../dev/database.js';
import {migrate} from '../../server/database/migrate.js';

// Every database of this run starts with the template's name, which keeps runs
// that share a PostgreSQL apart. Jest's workers inherit the variable.
const createTemplateDatabase = async () => {
  const name = `earshot_test_${randomBytes(4).toString('hex')}`;
  process.env.TEST_TEMPLATE_DATABASE = name;
  await createDatabase(localDatabaseUrl(name));
  await migrate(localDatabaseUrl(name));
};

export default createTemplateDatabase;
