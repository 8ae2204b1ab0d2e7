import fs from 'node:fs';
import path from 'node:path';

const pathOf = file => path.join(__dirname, '../..', file);

const read = file => fs.readFileSync(pathOf(file), 'utf8');

const filesIn = (folder, extension) =>
  fs
    .readdirSync(pathOf(folder), {recursive: true})
    .filter(file => file.endsWith(extension))
    .map(file => path.join(folder, file));

// The first group of each match, sorted and without repeats.
const findAll = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

export {filesIn, findAll, pathOf, read};
