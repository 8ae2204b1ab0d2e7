import {spawn} from 'node:child_process';
import {once} from 'node:events';

// Runs what `npm run dev` runs, on a free port, up to the first thing it prints.
const runDev = async databaseUrl => {
  const child = spawn(process.execPath, ['--no-warnings', 'dev/run.js'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: 'localhost',
      PORT: '0',
    },
  });
  const [printed] = await Promise.race([
    once(child.stdout, 'data'),
    once(child.stderr, 'data'),
  ]);
  return {firstLine: printed.toString().trim(), stop: () => child.kill()};
};

export {runDev};
