import {drawPeople} from '../../bench/crowd/people';
import {createChance} from '../../dev/air/chance';
import {adviseOnTags} from '../../src/matching/advice';
import {popularTags} from '../../src/matching/roomTags';
import {scoreCards} from '../../src/matching/score';

const card = (...tags) => ({tags, interests: [], sameEvent: false});
const several = (count, ...tags) =>
  Array.from({length: count}, () => card(...tags));

describe('the advice', () => {
  it('keeps the own tag that brings the most matches', () => {
    const people = [...several(2, 'investing'), card('jobs')];

    expect(adviseOnTags(card('jobs', 'investing', 'ai'), people)).toEqual({
      kind: 'keep',
      tags: ['investing'],
      matchCount: 2,
    });
  });

  it('keeps as many tags as it can', () => {
    const people = [card('ai'), card('jobs', 'design')];

    expect(adviseOnTags(card('ai', 'jobs', 'design'), people).tags).toEqual([
      'jobs',
      'design',
    ]);
  });

  it("prefers the user's own tags to a more popular one", () => {
    const people = [card('ai'), ...several(9, 'coffee')];

    expect(adviseOnTags(card('ai', 'jobs'), people).tags).toEqual(['ai']);
  });

  it('adds a tag when fewer would not help', () => {
    expect(adviseOnTags(card('ai'), several(3, 'ai', 'jobs'))).toEqual({
      kind: 'add',
      tags: ['ai', 'jobs'],
      matchCount: 3,
    });
  });

  it('never adds a sixth tag', () => {
    const alike = {interests: ['Art'], sameEvent: true};
    const own = {...card('a', 'b', 'c', 'd', 'e'), ...alike};
    const people = several(3, 'f').map(other => ({...other, ...alike}));

    expect(adviseOnTags(own, people).tags).toEqual(['f']);
  });

  it("switches to a tag from the room when no one shares the user's", () => {
    expect(adviseOnTags(card('knitting'), several(3, 'coffee'))).toEqual({
      kind: 'switch',
      tags: ['coffee'],
      matchCount: 3,
    });
  });

  it('does not give up tags that match someone', () => {
    const people = [card('knitting'), ...several(9, 'coffee')];

    expect(adviseOnTags(card('knitting'), people)).toBeNull();
  });

  it('counts the event bonus', () => {
    const own = card('ai', 'jobs', 'design', 'coffee');
    const other = {...card('ai', 'jobs', 'speaker'), sameEvent: true};

    expect(adviseOnTags(own, [other]).tags).toEqual(['ai', 'jobs']);
  });

  it('leaves someone with three matches in peace', () => {
    const people = [...several(3, 'ai', 'jobs'), ...several(9, 'ai')];

    expect(adviseOnTags(card('ai', 'jobs'), people)).toBeNull();
  });

  it('says nothing to someone with no tags on', () => {
    expect(adviseOnTags(card(), several(3, 'coffee'))).toBeNull();
  });

  it('names no tag that only two strangers use', () => {
    expect(adviseOnTags(card('knitting'), several(2, 'coffee'))).toBeNull();
  });

  it.each([
    ["the room's", card('knitting')],
    ["the user's own", card('knitting', 'fuck')],
  ])('names no obscene tag, even if it is %s', (_, own) => {
    expect(adviseOnTags(own, several(3, 'fuck'))).toBeNull();
  });
});

describe('the tags in use nearby', () => {
  it('come with the most used first', () => {
    const people = [...several(3, 'ai'), ...several(4, 'jobs')];

    expect(popularTags(people)).toEqual(['jobs', 'ai']);
  });

  it('count every spelling, and show the usual one', () => {
    const people = [card('climatetech'), ...several(2, 'climate tech')];

    expect(popularTags(people)).toEqual(['climate tech']);
  });

  it('count one person once, however many spellings they send', () => {
    expect(popularTags([card('ai', 'a.i.', 'a i')])).toEqual([]);
  });
});

describe.each([1, 2, 3, 4, 5])(
  "among 50 of the benchmark's people with no beacon, seed %i",
  seed => {
    const room = drawPeople(createChance(`advice ${seed}`), 50);
    const advised = room.map(own => {
      const others = room.filter(other => other !== own);
      return {own, others, tags: adviseOnTags(own, others)?.tags ?? own.tags};
    });

    it('at most one in ten has no match after taking the advice once', () => {
      const unmatched = advised.filter(({own, others, tags}) =>
        others.every(other => !scoreCards({...own, tags}, other, false).band),
      );

      expect(unmatched.length).toBeLessThanOrEqual(5);
    });

    it("every advised tag is the user's own, or that of three others", () => {
      const tooRare = advised.flatMap(({own, others, tags}) =>
        tags.filter(
          tag =>
            !own.tags.includes(tag) &&
            others.filter(other => other.tags.includes(tag)).length < 3,
        ),
      );

      expect(tooRare).toEqual([]);
    });
  },
);
