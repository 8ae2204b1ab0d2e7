import {deburr} from 'es-toolkit/string';
import {z} from 'zod';

// Marks that come along unseen with pasted text, or that reorder the text
// around them. Joiners stay, since emoji and Persian need them.
const HIDDEN_MARKS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const UNPRINTABLE = /(?![\n\t])\p{Cc}|\p{Cs}/u;
// Text that draws nothing: only spaces, joiners, fillers and the blank braille cell.
const INVISIBLE = /^[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]+$/u;
const DIGIT = /\p{Nd}/u;
const ACCENTED_LATIN = /[A-Za-z]\p{M}+|(?![A-Za-z])\p{Script=Latin}\p{M}*/gu;

const countCharacters = text => [...text].length;

const tidyLine = text =>
  text
    .replace(INVISIBLE, '')
    .replace(HIDDEN_MARKS, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

const tidyParagraphs = text =>
  text.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').trim();

// "Łukasz's café" as "Lukasz's cafe". Other scripts keep their marks, since there
// a mark usually makes another word. Arabic and Persian keyboards give different
// codes for two letters, and a tatweel only stretches a word.
const foldLetters = text =>
  text
    .replace(ACCENTED_LATIN, deburr)
    .replace(/\u0640/g, '')
    .replace(/\u06CC/g, '\u064A')
    .replace(/\u06A9/g, '\u0643');

// Unicode lays every script's digits out in runs from 0 to 9.
const digitValue = digit => {
  const codePoint = digit.codePointAt(0);
  let runStart = codePoint;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return (codePoint - runStart) % 10;
};

// For codes and numbers: no spaces or dashes, and any keyboard's digits as 0-9.
const compact = text =>
  tidyLine(text)
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\u2212]/gu, '')
    .replace(/\p{Nd}/gu, digitValue);

const typedText = (label, {min = 0, max}, tidy) =>
  z
    .string(`${label} must be text.`)
    .overwrite(tidy)
    .refine(
      text => !UNPRINTABLE.test(text),
      `${label} has a character that cannot be shown.`,
    )
    .refine(
      text => countCharacters(text) >= min,
      min === 1
        ? `${label} cannot be empty.`
        : `${label} needs at least ${min} characters.`,
    )
    .refine(
      text => countCharacters(text) <= max,
      `${label} can have at most ${max} characters.`,
    );

const lineSchema = (label, length) => typedText(label, length, tidyLine);

const paragraphsSchema = (label, length) =>
  typedText(label, length, tidyParagraphs);

export {
  tidyLine,
  compact,
  foldLetters,
  typedText,
  lineSchema,
  paragraphsSchema,
};
