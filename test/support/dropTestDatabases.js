import {dropDatabase, localDatabaseUrl, queryOnce} from '../../dev/database.js';

const dropTestDatabases = async () => {
  const databases = await queryOnce(
    localDatabaseUrl('postgres'),
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [process.env.TEST_TEMPLATE_DATABASE],
  );
  for (const {datname} of databases) {
    await dropDatabase(localDatabaseUrl(datname));
  }
};

export default dropTestDatabases;
