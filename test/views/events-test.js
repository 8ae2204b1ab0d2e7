import {DAY, SECOND} from '@earshot/contract/time';
import {fromNow} from '../server/support/samples';
import {appRoomForEachTest} from '../support/appRoom';
import {matchedWithBen, signedIn} from '../support/appSteps';
import {enterCode, hostEvent, reopenApp} from '../support/eventSteps';
import {neverAnswer} from '../support/testInternet';

const room = appRoomForEachTest();

const TIME_TO_HEAR = 3 * SECOND;

describe('an attendee of a private event', () => {
  let host, ana, code;
  beforeEach(async () => {
    host = await hostEvent(room, {isPrivate: true, tags: ['soldering']});
    code = host.event.code;
    ana = await signedIn(room, 'Ana');
  });

  it('can forget it again', async () => {
    await enterCode(ana, code);

    await ana.press('Forget Makers Summit', 'Forget');

    expect(ana).toShow('No unlocked events');
  });

  it('is told when a code is wrong', async () => {
    await enterCode(ana, 'WRONG123');

    expect(ana).toShow(/^No event has that code/);
  });

  it('is told offline that a code needs a connection', async () => {
    await ana.setOnline(false);

    await enterCode(ana, code);

    expect(ana).toShow(/^Needs connection/);
  });

  it('unlocks it while the public list is slow to come', async () => {
    room.internet.intercept = request =>
      request.call === 'GET /events/public'
        ? neverAnswer(request)
        : request.pass();

    await enterCode(ana, code);

    expect(ana).toShow('Makers Summit');
  });

  it('gets a new date that follows a new code', async () => {
    await enterCode(ana, code);
    await host.renewCode();
    await reopenApp(ana);

    await host.edit({
      startsAt: fromNow(room.server, 7 * DAY),
      endsAt: fromNow(room.server, 8 * DAY),
    });
    await reopenApp(ana);

    expect(ana).toShow(/Coming up/);
  });

  it('sees it as cancelled once it is deleted', async () => {
    await enterCode(ana, code);

    await host.cancel();
    await reopenApp(ana);

    expect(ana).toShow(/Cancelled/);
  });

  it('no longer has it on Radar once it is deleted', async () => {
    await enterCode(ana, code);
    await ana.press('Radar');
    await room.wait(TIME_TO_HEAR);
    expect(ana).toShow(/At Makers Summit/);

    await host.cancel();
    await reopenApp(ana);
    await room.wait(TIME_TO_HEAR);

    expect(ana).not.toShow(/Makers Summit/);
  });

  it('is told on Radar, until it hears one, that no beacon is heard', async () => {
    host.beacon.isOn = false;
    await ana.restart();
    await enterCode(ana, code);
    await ana.press('Radar');
    expect(ana).toShow(/hears none of its beacons/);

    host.beacon.isOn = true;
    await room.wait(TIME_TO_HEAR);

    expect(ana).not.toShow(/hears none of its beacons/);
  });

  it('is offered its tags only while it is on', async () => {
    await enterCode(ana, code);
    await ana.press('Choose your tags');
    expect(ana).toHaveControl('soldering');
    await ana.press('Back', 'Radar');

    await room.skip(2 * DAY);
    await ana.press('Set intent');

    expect(ana).not.toHaveControl('soldering');
  });
});

describe('a public event', () => {
  const walkIn = async details => {
    await hostEvent(room, details);
    const ana = await signedIn(room, 'Ana');
    await room.wait(TIME_TO_HEAR);
    return ana;
  };

  it('is named on Radar offline, from the stored list', async () => {
    const ana = await walkIn();
    await ana.setOnline(false);

    await ana.restart();
    await room.wait(TIME_TO_HEAR);

    expect(ana).toShow(/At Makers Summit/);
  });

  it('suggests its tags only to those who hear it', async () => {
    const elsewhere = await hostEvent(room, {tags: ['knitting']});
    elsewhere.beacon.isOn = false;
    const ana = await walkIn({tags: ['soldering']});

    await ana.press('Set intent');

    expect(ana).toHaveControl('soldering');
    expect(ana).not.toHaveControl('knitting');
  });

  it('has obscenity in its name and tags masked', async () => {
    const ana = await walkIn({name: 'Fuck Fest', tags: ['shit']});

    await ana.press('Events');

    expect(ana).toShow('**** Fest');
    expect(ana).not.toShow(/fuck|shit/i);
  });

  it('can be reported', async () => {
    const ana = await walkIn();

    await ana.press(
      'Events',
      'Report Makers Summit',
      'Spam or scam',
      'Send report',
    );

    expect(await room.server.query('TABLE reports')).toMatchObject([
      {kind: 'event'},
    ]);
  });

  it('has one name on a match after it is renamed', async () => {
    const host = await hostEvent(room);
    const {ana} = await matchedWithBen(room);

    await host.edit({name: 'Makers Week'});
    await reopenApp(ana);
    await ana.press(/^Ben/);

    expect(ana.texts().filter(text => /Makers/.test(text))).toEqual([
      'Makers Week',
    ]);
  });
});
