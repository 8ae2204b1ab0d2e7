import {MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {matchedWithBen, setIntent, signedIn} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const STRANGERS_TAGS = [
  ['investing'],
  ['investing'],
  ['climate tech', 'knitting'],
  ['climate tech', 'knitting'],
  ['climate-tech'],
];
const ADVICE = 'Keep only investing: 2 matches';

let ana;
beforeEach(async () => {
  ana = await signedIn(room, 'Ana');
  await setIntent(ana, ['investing', 'ai', 'jobs']);
  for (const [index, tags] of STRANGERS_TAGS.entries()) {
    await room.addRadio(`Guest${index}`, {tags, interests: []});
  }
  await room.wait(MINUTE);
});

describe('Radar', () => {
  it('says how many people are near', () => {
    expect(ana).toShow('5 people nearby');
  });

  it('brings the promised matches after one tap on its advice', async () => {
    await ana.press(ADVICE);
    await room.wait(TIME_TO_MEET);

    expect(ana).toShow('2 matches nearby');
  });

  it('says meanwhile that they are on the way', async () => {
    await ana.press(ADVICE);

    expect(ana).toShow(/2 matches are on the way/);
  });

  it('still advises someone who has one match', async () => {
    await room.addRadio('Ben', {
      tags: ['investing', 'ai', 'jobs'],
      interests: [],
    });
    await room.wait(TIME_TO_MEET);

    expect(ana).toShow('1 match nearby');
    expect(ana).toHaveControl(ADVICE);
  });

  it('keeps the time at which the tags end', async () => {
    await ana.press(ADVICE);

    expect(ana).toShow('1 h 59 min left');
  });

  it('says "at least" while it has met only part of the room', async () => {
    await room.addRadio('Far', {hardware: {fixedRssi: -92}});
    await room.wait(10 * SECOND);

    expect(ana).toHaveControl('Keep only investing: at least 2 matches');
  });

  it('keeps nothing of the room through a restart', async () => {
    await ana.restart();

    expect(ana).not.toHaveControl(/Keep only/);
  });
});

describe('Set intent', () => {
  it('lists a tag that three people use', async () => {
    await ana.press('Set intent');

    expect(ana).toHaveControl('climate tech');
  });

  it('does not list a tag that only two use', async () => {
    await ana.press('Set intent');

    expect(ana).not.toShow(/knitting/);
  });

  it('says how many people the present choice would match', async () => {
    await ana.press('Set intent', 'ai', 'jobs');

    expect(ana).toShow('These tags match 2 people nearby.');
  });
});

it('does not promise someone who was just blocked as a match on the way', async () => {
  const {ana: phone} = await matchedWithBen(room);

  await phone.press(/^Ben/, 'More', 'Block', 'Block');

  expect(phone).not.toShow(/on the way/);
});
