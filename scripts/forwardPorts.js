// Lets each Android phone on USB reach Metro and the dev server as localhost.
const {execFileSync} = require('node:child_process');

const PORTS = ['tcp:8081', 'tcp:4000'];

const adb = (...args) => execFileSync('adb', args, {encoding: 'utf8'});

for (const [, serial] of adb('devices').matchAll(/^(.+)\tdevice\b/gm)) {
  PORTS.forEach(port => adb('-s', serial, 'reverse', port, port));
  console.log(`${serial} can reach Metro and the dev server.`);
}
