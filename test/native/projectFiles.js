import fs from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';

const pathOf = file => path.join(__dirname, '../..', file);

const read = file => fs.readFileSync(pathOf(file), 'utf8');

const filesIn = (folder, extension) =>
  fs
    .readdirSync(pathOf(folder), {recursive: true})
    .filter(file => file.endsWith(extension))
    .map(file => path.join(folder, file));

// The files of one kind that the app's libraries have in one of their folders.
const libraryFiles = (folder, extension) =>
  Object.keys(dependencies)
    .map(name => path.join('node_modules', name, folder))
    .filter(libraryFolder => fs.existsSync(pathOf(libraryFolder)))
    .flatMap(libraryFolder => filesIn(libraryFolder, extension));

// The first group of each match, sorted and without repeats.
const findAll = (text, pattern) =>
  [...new Set([...text.matchAll(pattern)].map(match => match[1]))].sort();

export {filesIn, findAll, libraryFiles, pathOf, read};
