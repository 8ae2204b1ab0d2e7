import {appRoomForEachTest} from '../support/appRoom';
import {TIME_TO_DELIVER, say, setIntent, signedIn} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const meetOfflineAndOpenChat = async () => {
  const ana = await signedIn(room, 'Ana');
  const ben = await signedIn(room, 'Ben', {hardware: {platform: 'ios'}});
  for (const phone of [ana, ben]) {
    await phone.setOnline(false);
    await setIntent(phone);
  }
  await room.wait(TIME_TO_MEET);
  await ana.press('Ben, Excellent match', 'Send request');
  await room.wait(TIME_TO_DELIVER);
  await ben.press('Requests, 1 new', 'Accept');
  await room.wait(TIME_TO_DELIVER);
  await ana.press('Open chat');
  return {ana, ben};
};

it('check 6: with no internet, a request is accepted and a message is delivered', async () => {
  const {ana, ben} = await meetOfflineAndOpenChat();

  await say(ana, 'See you at the door');
  await room.wait(TIME_TO_DELIVER);

  expect(ben).toShow('See you at the door');
  expect(ana).toShow(/· Delivered$/);
});

it('check 7: contacts show only after both have agreed', async () => {
  const {ana, ben} = await meetOfflineAndOpenChat();

  await ana.press('Share contact');
  await room.wait(TIME_TO_DELIVER);
  expect(ben).toShow('Contact offered');
  expect(ana).not.toShow(/@/);
  expect(ben).not.toShow(/@/);

  await ben.press('Accept and share mine');
  await room.wait(TIME_TO_DELIVER);
  expect(ana).toShow('ben@example.com');
  expect(ben).toShow('ana@example.com');
});
