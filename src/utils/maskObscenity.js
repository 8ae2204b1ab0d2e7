import {
  DataSet,
  RegExpMatcher,
  TextCensor,
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
} from 'obscenity';

// The library also finds these inside ordinary words and names, such as
// "artisanal", "cockpit" and "Penistone". They count only as a word of their own,
// with at most one of the affixes below.
const ALSO_IN_ORDINARY_WORDS =
  /^(anal|anus|arse|ass|chink|cock|cum|dick|fag|orgy|penis|piss|pussy|rape|retard|semen|vagina|wank)$/;
const PREFIX = /^(big|gang|\p{L}*my)?$/iu;
const SUFFIX =
  /^(e?s|e?d|ers?|ing|y|sex|off|got\p{L}*|(face|head|hole|shot|s?ucker)s?)?$/iu;

// Slurs that the library lacks.
const MORE_SLURS = ['gook', 'paki', 'raghead', 'spic', 'towelhead', 'wetback'];

// Names and ordinary subjects that would be masked even so.
const ORDINARY = [
  'annal',
  'cum laude',
  'feckless',
  'fuka',
  'fuku',
  'harshit',
  'kanal',
  'rape crisis',
  'same-sex',
  'sex ed',
  'shiitake',
  'shiite',
  'shita',
  'terengganu',
  'traffick',
  'van dyke',
];

// The library reads digits as letters, which would mask "Room 455".
const NUMBER = /\d\d/;

const dataset = new DataSet().addAll(englishDataset);
for (const originalWord of MORE_SLURS) {
  dataset.addPhrase(phrase =>
    phrase
      .setMetadata({originalWord})
      .addPattern(parseRawPattern(`|${originalWord}[s]|`)),
  );
}

const {blacklistedTerms, whitelistedTerms} = dataset.build();
const matcher = new RegExpMatcher({
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ORDINARY],
  ...englishRecommendedTransformers,
});
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

const isObscene = (text, match) => {
  const {startIndex, endIndex, phraseMetadata} =
    dataset.getPayloadWithPhraseMetadata(match);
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
