import {build} from 'esbuild';
import {spawnSync} from 'node:child_process';
import {rmSync} from 'node:fs';

// Usage: node dev/runFromSource.js <file> [arguments]
// Runs a file that imports the app's code, whose imports Node cannot resolve by itself.

const [entryPoint, ...args] = process.argv.slice(2);
const outfile = `build/run-${process.pid}.mjs`;

await build({
  entryPoints: [entryPoint],
  outfile,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
});
const {status} = spawnSync(
  process.execPath,
  [...process.execArgv, outfile, ...args],
  {stdio: 'inherit'},
);
rmSync(outfile);
process.exit(status ?? 1);
