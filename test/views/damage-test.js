import {appRoomForEachTest} from '../support/appRoom';
import {chattingWithBen, say} from '../support/appSteps';

const room = appRoomForEachTest();

let ana;
let keys, records;
beforeEach(async () => {
  ({ana} = await chattingWithBen(room));
  await say(ana, 'First');
  await say(ana, 'Second');
  keys = ana.disk.contents.keys;
  [records] = Object.values(ana.disk.contents.stores);
});

const damage = pattern => {
  records[Object.keys(records).find(name => pattern.test(name))] = '1:broken';
};
const loseTheKey = () =>
  delete keys[Object.keys(keys).find(name => name !== 'session')];

it.each([/message\/0$/, /^matchIndex/, /^intent/])(
  'opens the rest when the record %s is damaged',
  async name => {
    damage(name);

    await ana.restart();
    await ana.press('Connections', /^Ben/);

    expect(ana).toShow('Second');
  },
);

it('says that a record was damaged', async () => {
  damage(/^intent/);

  await ana.restart();

  expect(ana).toShow(/Some saved data was damaged/);
});

it('opens everything once the keystore works again', async () => {
  ana.disk.faults.isKeystoreBroken = true;
  await ana.restart();

  ana.disk.faults.isKeystoreBroken = false;
  await ana.press('Try again', 'Connections', /^Ben/);

  expect(ana).toShow('First');
});

it('lets the user start afresh when the key is gone', async () => {
  loseTheKey();
  await ana.restart();

  await ana.press('Start afresh', 'Erase');

  expect(ana).toShow('Permissions');
});

it('keeps old chats readable when the Bluetooth permission is refused', async () => {
  ana.system.permissions.bluetooth = 'blocked';

  await ana.restart();
  await ana.press('Connections', /^Ben/);

  expect(ana).toShow('First');
});
