import {readFileSync} from 'node:fs';
import {serverPath} from '../serverPath.cjs';

const readWordLines = file =>
  readFileSync(serverPath('assistant', 'help', 'words', file), 'utf8')
    .split(/\r?\n/)
    .filter(line => line && !line.startsWith('#'))
    .map(line => line.split(' '));

// Each file opens with what it is for.
const EVERYDAY = readWordLines('everyday.txt').flat();
const FILLER = readWordLines('filler.txt').flat();
const OTHER_SUBJECTS = readWordLines('other-subjects.txt').flat();
const POINTERS = readWordLines('pointers.txt');
const SYNONYMS = readWordLines('synonyms.txt');

const LISTED_WORDS = [EVERYDAY, FILLER, OTHER_SUBJECTS, ...SYNONYMS].flat();

export {EVERYDAY, FILLER, LISTED_WORDS, OTHER_SUBJECTS, POINTERS, SYNONYMS};
