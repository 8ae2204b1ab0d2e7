import {MINUTE, SECOND} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {setIntent, signedIn} from '../support/appSteps';

const room = appRoomForEachTest();
const IPHONE = {platform: 'ios'};

it('check 3: the same tags and interests give both an Excellent card within 30 seconds', async () => {
  const ana = await signedIn(room, 'Ana');
  const ben = await signedIn(room, 'Ben', {hardware: IPHONE});
  await setIntent(ana, ['speaker', 'ai']);
  await setIntent(ben, ['ai', 'speaker']);

  await room.wait(30 * SECOND);

  expect(ana).toHaveControl('Ben, Excellent match');
  expect(ben).toHaveControl('Ana, Excellent match');
});

it('check 4: disjoint tags and interests give no match in 2 minutes', async () => {
  const ana = await signedIn(room, 'Ana', {interests: ['Health']});
  const ben = await signedIn(room, 'Ben', {interests: ['Music']});
  await setIntent(ana, ['ai']);
  await setIntent(ben, ['jobs']);

  await room.wait(2 * MINUTE);

  expect(Buffer.concat(ben.decrypted).includes('"name":"Ana"')).toBe(true);
  expect(ana).toShow('No one nearby matches yet.');
  expect(ben).toShow('No one nearby matches yet.');
});

it('check 5: a phone in stealth shows nothing to a scanning phone in 2 minutes', async () => {
  const ana = await signedIn(room, 'Ana');
  const ben = await signedIn(room, 'Ben');
  await setIntent(ana);
  await ana.press('Stealth');
  await setIntent(ben);

  await room.wait(2 * MINUTE);

  expect(ben).toShow('No one nearby matches yet.');
  expect(ben.device.dials + ana.device.dials).toBe(0);
});

it('check 8: a profile exchange holds no e-mail or phone, on air or as the peer decrypts it', async () => {
  const ana = await signedIn(room, 'Ana', {
    fields: {Phone: '+44 20 7946 0000'},
  });
  const ben = await signedIn(room, 'Ben');
  await setIntent(ana);
  await setIntent(ben);

  await room.wait(MINUTE);

  const onAir = Buffer.concat(room.captured).toString('latin1');
  const decrypted = Buffer.concat(ben.decrypted).toString('latin1');
  expect(onAir.length).toBeGreaterThan(1000);
  expect(decrypted).toContain('"name":"Ana"');
  expect(onAir + decrypted).not.toMatch(/example\.com|7946 ?0000/);
});
