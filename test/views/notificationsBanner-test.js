import {SECOND} from '@earshot/contract/time';
import {fireEvent} from '@testing-library/react-native';
import {appRoomForEachTest} from '../support/appRoom';
import {
  TIME_TO_DELIVER,
  chattingWithBen,
  matchedWithBen,
} from '../support/appSteps';
import {TIME_TO_MEET} from '../support/radioRoom';

const room = appRoomForEachTest();

const banner = phone => phone.view().queryByHintText(/^Opens the/);

// A banner goes by itself, so time moves on only until one shows.
const waitForBanner = async phone => {
  for (let waited = 0; waited < TIME_TO_DELIVER; waited += SECOND) {
    if (banner(phone)) {
      break;
    }
    await room.wait(SECOND);
  }
  return banner(phone);
};

const askedByBen = async () => {
  const {ana, ben} = await matchedWithBen(room);
  await ben.radio.sendRequest(ana.key);
  await waitForBanner(ana);
  return ana;
};

it("opens someone else's request from the chat that it interrupts", async () => {
  const {ana} = await chattingWithBen(room);
  const cy = await room.addRadio('Cy');
  await room.wait(TIME_TO_MEET);
  await cy.radio.sendRequest(ana.key);
  expect(await waitForBanner(ana)).toHaveAccessibleName('Cy: Wants to chat');

  await room.act(() => fireEvent.press(banner(ana)));

  expect(ana).toHaveControl('Accept');
});

it('shows a message that arrives in Find each other', async () => {
  const {ana, ben} = await chattingWithBen(room);
  await ana.press('Find each other');

  await ben.send(ana, 'By the door');

  expect(await waitForBanner(ana)).toHaveAccessibleName('Ben: By the door');
});

it('does not repeat a message in the chat that shows it', async () => {
  const {ana, ben} = await chattingWithBen(room);

  await ben.send(ana, 'By the door');

  expect(await waitForBanner(ana)).toBeNull();
});

it('comes with one vibration', async () => {
  const ana = await askedByBen();

  expect(ana.system.vibrations).toBe(1);
});

it('goes after five seconds', async () => {
  const ana = await askedByBen();
  expect(banner(ana)).toBeOnTheScreen();

  await room.wait(5 * SECOND);

  expect(banner(ana)).toBeNull();
});

it('does not tell someone who accepts that their request was accepted', async () => {
  const {ana, ben} = await matchedWithBen(room);
  await ben.radio.sendRequest(ana.key);
  await room.wait(TIME_TO_DELIVER);
  const vibrations = ana.system.vibrations;

  await ana.press(/^Requests/, 'Accept');

  expect(ana.system.vibrations).toBe(vibrations);
});

it('shows a banner for the chat that was open in a window that has closed', async () => {
  const {ana, ben} = await chattingWithBen(room);
  await room.reopenWindows();

  await ben.radio.sendMessage(ana.key, 'By the door');

  expect(await waitForBanner(ana)).not.toBeNull();
});
