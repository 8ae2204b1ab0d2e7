import {MINUTE} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {signUp, signedIn} from '../support/appSteps';
import {hostEvent} from '../support/eventSteps';

const room = appRoomForEachTest();

const QUESTION = 'Unlock this event?';

let host;
beforeEach(async () => {
  host = await hostEvent(room, {isPrivate: true});
});

const openLink = (phone, rest = `/join#${host.event.code}`) =>
  room.act(() => phone.openLink(room.server.url + rest));

it('waits through a restart and a sign-up', async () => {
  const ana = await room.addPhone('Ana');
  await openLink(ana);

  await ana.restart();
  await signUp(ana);

  expect(ana).toShow(QUESTION);
});

describe('for someone who is signed in', () => {
  let ana;
  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
  });

  it('unlocks the event when they agree', async () => {
    await openLink(ana);

    await ana.press('Unlock');

    expect(ana).toHaveControl('Forget Makers Summit');
  });

  it('unlocks nothing, and does not ask again, when they dismiss it', async () => {
    await openLink(ana);

    await ana.press('Dismiss');
    await ana.restart();
    await ana.press('Events');

    expect(ana).toShow('No unlocked events');
  });

  it('does not ask about an event that is unlocked already', async () => {
    await openLink(ana);
    await ana.press('Unlock');

    await openLink(ana);

    expect(ana).toShow('You have already unlocked this event');
  });

  it('waits until the phone is online', async () => {
    await ana.setOnline(false);
    await openLink(ana);
    expect(ana).toShow(/^Needs connection/);

    await ana.setOnline(true);

    expect(ana).toShow(QUESTION);
  });

  it('waits behind the app lock', async () => {
    await ana.press('Settings', 'Unlock with face or fingerprint');
    await ana.setOnScreen(false);
    await room.skip(10 * MINUTE);
    ana.system.answers.isOwner = false;
    await ana.setOnScreen(true);
    await openLink(ana);
    expect(ana).not.toShow(QUESTION);

    ana.system.answers.isOwner = true;
    await ana.press('Unlock');

    expect(ana).toShow(QUESTION);
  });

  it('takes a link that a mail program has added to or put in lower case', async () => {
    await openLink(
      ana,
      `/join/?utm_source=mail#${host.event.code.toLowerCase()}`,
    );

    expect(ana).toShow(QUESTION);
  });

  it('says so when its code has been replaced', async () => {
    await host.renewCode();

    await openLink(ana);

    expect(ana).toShow(/It may have been replaced/);
  });

  it('says so when its code is missing or odd', async () => {
    for (const ending of [
      '',
      '#',
      '#%E0%A4%A',
      '#<b>',
      `#${'A'.repeat(9000)}`,
    ]) {
      await openLink(ana, `/join${ending}`);

      expect(ana).toShow(/missing or damaged/);
      await ana.press('Dismiss');
    }
  });

  it("ignores a link to another server's page", async () => {
    await openLink(ana, `.example/join#${host.event.code}`);

    expect(room.internet.calls).not.toContain('POST /events/unlock');
  });
});
