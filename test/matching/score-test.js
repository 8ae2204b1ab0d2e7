import {tagSchema} from '@earshot/contract/tag';
import fc from 'fast-check';
import {scoreCards} from '../../src/matching/score';
import {readTypedTags} from '../../src/matching/tags';

const upTo = max => Array.from({length: max + 1}, (_, index) => index);
const labels = (prefix, count) =>
  Array.from({length: count}, (_, index) => `${prefix}${index}`);

// Every way in which two lists of at most `max` labels can overlap.
const overlaps = max =>
  upTo(max).flatMap(shared =>
    upTo(max - shared).flatMap(onlyMine =>
      upTo(max - shared).map(onlyTheirs => ({
        shared,
        union: shared + onlyMine + onlyTheirs,
        mine: [...labels('both', shared), ...labels('mine', onlyMine)],
        theirs: [
          ...labels('theirs', onlyTheirs),
          ...labels('both', shared).reverse(),
        ],
      })),
    ),
  );

const CASES = overlaps(5).flatMap(tags =>
  overlaps(10).flatMap(interests =>
    [false, true].map(sameEvent => ({
      tags,
      interests,
      sameEvent,
      mine: {tags: tags.mine, interests: interests.mine},
      theirs: {tags: tags.theirs, interests: interests.theirs},
    })),
  ),
);

// The spec's formula, counted in parts so small that every term is a whole number.
const WHOLE = 100 * 232792560;
const percent = value => (value * WHOLE) / 100;
const share = (weight, {shared, union}) =>
  union ? (percent(weight) / union) * shared : 0;
const exactParts = ({tags, interests, sameEvent}) =>
  share(60, tags) + share(30, interests) + (sameEvent ? percent(10) : 0);

const exactBand = parts =>
  [
    [parts > percent(80), 'Excellent'],
    [parts >= percent(65), 'Strong'],
    [parts >= percent(50), 'Good'],
    [true, null],
  ].find(([applies]) => applies)[1];

const resultOf = ({mine, theirs, sameEvent}) =>
  scoreCards(mine, theirs, sameEvent);

describe('for every size of tag and interest overlap', () => {
  it('the score is exact', () => {
    expect(
      CASES.find(each => resultOf(each).score !== exactParts(each) / WHOLE),
    ).toBeUndefined();
  });

  it('the band is exact', () => {
    expect(
      CASES.find(each => resultOf(each).band !== exactBand(exactParts(each))),
    ).toBeUndefined();
  });

  it('both sides get the same result', () => {
    const fromTheOtherSide = ({mine, theirs, sameEvent}) =>
      scoreCards(theirs, mine, sameEvent);

    expect(
      CASES.find(
        each =>
          JSON.stringify(resultOf(each)) !==
          JSON.stringify(fromTheOtherSide(each)),
      ),
    ).toBeUndefined();
  });
});

it('keeps the match that floating point would lose', () => {
  const mine = {tags: ['ai', 'jobs', 'coffee'], interests: ['Art', 'Film']};
  const theirs = {tags: ['jobs', 'ai'], interests: ['Art', 'Music']};

  expect(scoreCards(mine, theirs, false)).toEqual({
    score: 0.5,
    band: 'Good',
    sharedTags: ['ai', 'jobs'],
    sharedInterests: ['Art'],
  });
});

describe('with tags as people type them', () => {
  const card = (...tags) => ({tags, interests: []});
  // A phone scores its own tags as stored, and the peer's as it has checked them.
  const scoreOnPhone = (own, peer) =>
    scoreCards(
      card(...own),
      card(...peer.map(tag => tagSchema.parse(tag))),
      false,
    ).score;

  // Few and awkward, so that two texts are often the same tag.
  const awkward = fc.constantFrom(
    ..."aAİıßéeΣ4 -.,'’´#+☕\u0301\u200D\uFE0F\u3164",
  );
  const typedTags = fc
    .oneof(
      fc.string({unit: awkward, maxLength: 4}),
      fc.string({unit: 'binary', maxLength: 8}),
    )
    .map(text => readTypedTags(text).labels)
    .filter(Boolean);

  it('both phones reach the same score', () => {
    fc.assert(
      fc.property(typedTags, typedTags, (ana, ben) => {
        expect(scoreOnPhone(ana, ben)).toBe(scoreOnPhone(ben, ana));
      }),
      {seed: 1, numRuns: 2000},
    );
  });

  it('two who type the same text share all their tags', () => {
    fc.assert(
      fc.property(typedTags, tags => {
        expect(scoreOnPhone(tags, tags)).toBe(0.6);
      }),
      {seed: 1, numRuns: 1000},
    );
  });

  it("a shared tag comes in the user's own spelling", () => {
    const {sharedTags} = scoreCards(card('café'), card('cafe ☕'), false);

    expect(sharedTags).toEqual(['café']);
  });

  it('two spellings on one card count as one tag', () => {
    expect(scoreOnPhone(['cafe'], ['café', 'cafe'])).toBe(0.6);
  });

  it.each([
    ['women’s health', "women's health"],
    ['a.i.', 'ai'],
    ['ai, robotics', 'ai, robotics'],
  ])('"%s", as version 1.0 stored it, matches "%s"', (stored, other) => {
    expect(scoreOnPhone([stored], [other])).toBe(0.6);
    expect(scoreOnPhone([other], [stored])).toBe(0.6);
  });
});
