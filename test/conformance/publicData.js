import {readFileSync} from 'node:fs';
import path from 'node:path';

// docs/testing.md says where each of these files comes from.
const readPublicData = name => {
  if (!process.env.CONFORMANCE_DATA) {
    throw new Error(
      'Set CONFORMANCE_DATA to the folder with the public test files.',
    );
  }
  return readFileSync(path.join(process.env.CONFORMANCE_DATA, name));
};

const csvRows = bytes =>
  bytes
    .toString()
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(','));

export {csvRows, readPublicData};
