import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {serverPath} from '../../../server/serverPath.cjs';
import {TEST_SECRET} from '../../support/testSecret.js';

// Runs a file of server/ in a process of its own, as the operator would.
const startScript = (file, env, args = []) => {
  const {HOME, PGPASSWORD, PGUSER} = process.env;
  const child = spawn(process.execPath, [serverPath(file), ...args], {
    env: {HOME, PGPASSWORD, PGUSER, ...env},
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => {
      output += text;
    });
  }
  const finished = once(child, 'close').then(([exitCode]) => ({
    exitCode,
    output,
  }));
  const stop = () => {
    child.kill('SIGTERM');
    return finished;
  };

  const waitForOutput = async pattern => {
    while (!pattern.test(output)) {
      if (child.exitCode !== null) {
        throw new Error(`${file} ended early:\n${output}`);
      }
      await Promise.race([once(child.stdout, 'data'), finished]);
    }
    return output.match(pattern);
  };
  return {finished, stop, waitForOutput};
};

// For server/main.js on any free loopback port, as if behind a proxy.
const loopbackVariables = databaseUrl => ({
  DATABASE_URL: databaseUrl,
  SERVER_SECRET: TEST_SECRET,
  PUBLIC_URL: 'https://earshot.example',
  TRUSTED_PROXY: '127.0.0.1',
  HOST: '127.0.0.1',
  PORT: '0',
});

const whenListening = async script => {
  const [, url] = await script.waitForOutput(/listening at ([^"]+)"/);
  return {...script, url};
};

export {loopbackVariables, startScript, whenListening};
