import {
  RegExpMatcher,
  TextCensor,
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
} from 'obscenity';

// The library also finds these inside ordinary words and names, such as
// "artisanal", "cockpit" and "Harshit". They count only as a word of their own,
// with at most one of the affixes below.
const ALSO_IN_ORDINARY_WORDS =
  /^(anal|anus|ass|chink|cock|cum|dick|fag|piss|pussy|rape|retard|shit|slut|vagina|wank)$/;
const PREFIX = /^(bull|horse|chicken)?$/i;
const SUFFIX = /^(e?s|e?d|ers?|t?ing|t?y|(got|head|hole|s?ucker)s?)?$/i;

// Names and ordinary subjects that would be masked even so.
const ORDINARY = [
  'annal',
  'cum laude',
  'feckless',
  'fuka',
  'fuku',
  'rape crisis',
  'same-sex',
  'sex ed',
  'traffick',
  'van dyke',
];

// The library reads digits as letters, which would mask "Room 455".
const NUMBER = /\d\d/;

const {blacklistedTerms, whitelistedTerms} = englishDataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ORDINARY],
  ...englishRecommendedTransformers,
});
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

const isObscene = (text, match) => {
  const {startIndex, endIndex, phraseMetadata} =
    englishDataset.getPayloadWithPhraseMetadata(match);
  if (NUMBER.test(text.slice(startIndex, endIndex + 1))) {
    return false;
  }
  const [lettersBefore] = text.slice(0, startIndex).match(/\p{L}*$/u);
  const [lettersAfter] = text.slice(endIndex + 1).match(/^\p{L}*/u);
  return (
    !ALSO_IN_ORDINARY_WORDS.test(phraseMetadata.originalWord) ||
    (PREFIX.test(lettersBefore) && SUFFIX.test(lettersAfter))
  );
};

// Puts asterisks over slurs and obscenity, for text that a stranger shows
// unasked. It knows only English.
const maskObscenity = text =>
  censor.applyTo(
    text,
    matcher.getAllMatches(text).filter(match => isObscene(text, match)),
  );

export {maskObscenity};
