import {HOUR} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
  setIntent,
  signedIn,
} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const inPocket = async (phone, happen, time = TIME_TO_DELIVER) => {
  await phone.setOnScreen(false);
  await happen();
  await room.wait(time);
};

const openNotification = async (phone, body) => {
  const notification = phone.tray.shown
    .get()
    .find(shown => shown.body.includes(body));
  await room.act(() => phone.tray.press(notification));
  await phone.setOnScreen(true);
};

const looking = async choices => {
  const ana = await signedIn(room, 'Ana');
  await setIntent(ana, choices);
  return ana;
};

describe('a notification opens the right screen', () => {
  it('for a match', async () => {
    const ana = await looking();
    await inPocket(ana, () => room.addRadio('Ben'), TIME_TO_MEET);

    await openNotification(ana, 'You are both open to ai, speaker');

    expect(ana).toHaveControl('Send request');
  });

  it('for a request', async () => {
    const {ana, ben} = await matchedWithBen(room);
    await inPocket(ana, () => ben.radio.sendRequest(ana.key));

    await openNotification(ana, 'Wants to chat');

    expect(ana).toHaveControl('Accept');
  });

  it('for an acceptance', async () => {
    const {ana, ben} = await matchedWithBen(room);
    await ana.press(/^Ben/, 'Send request');
    await room.wait(TIME_TO_DELIVER);
    await inPocket(ana, () => ben.radio.answerRequest(ana.key, true));

    await openNotification(ana, 'Accepted your request');

    expect(ana).toShow('Say hello');
  });

  it('for a message, even when the press has to launch the app', async () => {
    const {ana, ben} = await chattingWithBen(room);
    await inPocket(ana, () => ben.send(ana, 'By the door'));
    ana.kill();

    await openNotification(ana, 'By the door');
    await ana.restart();

    expect(ana).toShow('By the door');
    expect(ana).toHaveControl('Send');
  });

  it('for a contact offer', async () => {
    const {ana, ben} = await chattingWithBen(room);
    await ana.press('Back');
    await inPocket(ana, () => ben.radio.offerContact(ana.key));

    await openNotification(ana, 'Offered to swap contacts');

    expect(ana).toShow('Contact offered');
  });

  it('for the last tag expiring, with the last choice made', async () => {
    const ana = await looking(['jobs', '1 h']);
    await inPocket(ana, () => room.skip(HOUR));

    await openNotification(ana, 'Earshot has stopped looking');

    expect(ana.control('jobs')).toBeChecked();
    expect(ana.control('1 h')).toBeChecked();
  });
});
