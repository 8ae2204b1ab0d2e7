import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runDev} from '../support/devCommand';

it('says in one line that PostgreSQL is missing', async () => {
  const folderWithNoSocket = mkdtempSync(path.join(tmpdir(), 'earshot-'));

  const {firstLine} = await runDev(
    `postgres://localhost/earshot?host=${folderWithNoSocket}`,
  );

  expect(firstLine).toMatch(
    /^Cannot use PostgreSQL .* Start it, or set DATABASE_URL\.$/,
  );
});
