import {DAY, MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
} from '../support/appSteps';

const room = appRoomForEachTest();

let ana, ben;

describe('Match', () => {
  beforeEach(async () => {
    ({ana, ben} = await matchedWithBen(room, {
      ben: {headline: 'Shit hot analyst'},
    }));
    await ana.press(/^Ben/);
  });

  it('masks obscenity in a headline', () => {
    expect(ana).toShow('**** hot analyst');
  });

  it('claims no shared intent once the tags have run out', async () => {
    await room.skip(DAY);

    expect(ana).toShow('Earlier match');
    expect(ana).not.toShow(/Excellent|You are both open to/);
  });

  it('says so when it is our own Bluetooth that is off', async () => {
    await ana.setBluetooth(false);

    expect(ana).toShow('Bluetooth off');
    expect(ana).not.toShow('Out of range');
  });
});

describe('an incoming request', () => {
  beforeEach(async () => {
    ({ana, ben} = await matchedWithBen(room));
    await ben.radio.sendRequest(ana.key);
    await room.wait(TIME_TO_DELIVER);
    await ana.press(/^Requests/);
  });

  it('opens its match', async () => {
    await ana.press('Ben, Wants to chat');

    expect(ana).toShow('Shared interests');
  });

  it('can be declined', async () => {
    await ana.press('Decline');
    await room.wait(TIME_TO_DELIVER);

    expect(ben.matchWith(ana).request.state).toBe('declined');
  });
});

describe('Find each other', () => {
  beforeEach(async () => {
    ({ana, ben} = await chattingWithBen(room));
    await ana.press('Find each other');
  });

  it("shows the safety number that the other's phone works out", () => {
    expect(ana).toShow(ben.radio.meetingSign(ana.key).safetyNumber.join(' '));
  });

  it('says that they were asked once the message has arrived', async () => {
    await ana.press('Ask them to show theirs');
    await room.wait(TIME_TO_DELIVER);

    expect(ana).toShow('Asked in the chat');
  });

  it('does not claim to have asked someone who has just left', async () => {
    ben.phone.setInRoom(false);

    await ana.press('Ask them to show theirs');

    expect(ana).toShow('Your message has not reached them yet.');
  });

  it('says when they are out of range', async () => {
    ben.phone.setInRoom(false);

    await room.skip(3 * MINUTE);

    expect(ana).toShow(/They are out of range/);
  });
});
