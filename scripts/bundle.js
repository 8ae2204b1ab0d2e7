// Makes the release JavaScript for both phones in build/, as Gradle and Xcode
// would, and compiles it with Hermes. It needs neither SDK.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {findStrayModules} = require('./strayModules');

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = path.join(__dirname, '..');
const reactNativeCli = path.join(root, 'node_modules/react-native/cli.js');
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);

const run = (program, args) =>
  execFileSync(program, args, {cwd: root, stdio: 'inherit'});

const bundleFor = platform => {
  const folder = path.join(root, 'build', platform);
  const bundle = path.join(folder, 'index.bundle');
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;
  fs.rmSync(folder, {recursive: true, force: true});
  fs.mkdirSync(folder, {recursive: true});

  run(process.execPath, [
    reactNativeCli,
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);

  const {sources} = JSON.parse(fs.readFileSync(sourceMap, 'utf8'));
  const strays = findStrayModules(root, sources);
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }

  run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  const megabytes = (fs.statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${path.relative(root, bytecode)}: ${megabytes} MB`);
};

['android', 'ios'].forEach(bundleFor);
