import {SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  say,
  setIntent,
  signedIn,
} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

it('shows the cause of an error at start-up', async () => {
  const ana = await signedIn(room, 'Ana');
  ana.disk.keystore.read = async () => {
    throw new TypeError('undefined is not a function');
  };
  await ana.restart();

  await ana.press('Diagnostics');

  expect(ana).toShow(/Start-up failed: TypeError undefined is not a function/);
});

it('shows the cause of a failed advert', async () => {
  const ana = await signedIn(room, 'Ana', {hardware: {canAdvertise: false}});
  await room.wait(2 * SECOND);

  await ana.press('Settings', 'Diagnostics');

  expect(ana).toShow(/advert.*: Error .*cannot advertise/i);
});

describe('after dials that fail', () => {
  let ana;
  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
    await setIntent(ana);
    await ana.restart(({central}) => {
      central.connect = async () => {
        throw Object.assign(new Error('GATT status 133'), {code: 'gatt133'});
      };
    });
    await room.addRadio('Ben', {tags: []});
    await room.wait(TIME_TO_MEET);
    await ana.press('Settings', 'Diagnostics');
  });

  it('shows their cause', () => {
    expect(ana).toShow(/dial.*GATT status 133/i);
  });

  it('counts them by cause', () => {
    expect(ana).toShow(/^\D+gatt133\W*$/);
  });
});

it('shares nothing personal after a whole meeting', async () => {
  const {ana, ben} = await chattingWithBen(room);
  await say(ana, 'By the window');
  await ben.radio.offerContact(ana.key);
  await room.wait(TIME_TO_DELIVER);

  await ana.press('Back', 'Settings', 'Diagnostics', 'Share');

  const personal = [
    ...['Ana', 'Ben', 'speaker', 'Health', 'window', '@'],
    ...[ana.key, ben.key, ben.advertisedId(), ana.device.advert.id],
    ben.phone.device.address,
  ];
  const {sharedText} = ana.system.log.at(-1);
  expect(personal.filter(text => sharedText.includes(text))).toEqual([]);
});
