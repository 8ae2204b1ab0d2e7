import {HOUR, MINUTE} from '@earshot/contract/time';
import {fireEvent} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {appRoomForEachTest} from '../support/appRoom';
import {TIME_TO_DELIVER, chattingWithBen, say} from '../support/appSteps';

const room = appRoomForEachTest();

let ana, ben;
beforeEach(async () => {
  ({ana, ben} = await chattingWithBen(room));
});

const benSays = async text => {
  await ben.send(ana, text);
  await room.wait(TIME_TO_DELIVER);
};

describe('a tapped link', () => {
  const opened = () => ana.system.log.filter(({openedUrl}) => openedUrl);
  beforeEach(async () => {
    await benSays('My slides are at Example.com/talk.');
    await ana.press('Example.com/talk');
  });

  it('shows its real address first', () => {
    expect(ana).toShow('https://example.com/talk');
    expect(opened()).toEqual([]);
  });

  it('opens when the user agrees', async () => {
    await ana.press('Open');

    expect(opened()).toEqual([{openedUrl: 'https://example.com/talk'}]);
  });
});

describe('scrolled up', () => {
  // React Native's preset for Jest records these calls.
  const {scrollTo} = ScrollView.prototype;
  beforeEach(async () => {
    await say(ana, 'Hello');
    await room.act(() =>
      fireEvent.scroll(ana.field('Messages'), {
        nativeEvent: {
          contentOffset: {x: 0, y: 500},
          contentSize: {width: 390, height: 2000},
          layoutMeasurement: {width: 390, height: 500},
        },
      }),
    );
    scrollTo.mockClear();
  });

  it('sending jumps to the new message', async () => {
    await say(ana, 'Where are you?');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
  });

  it('an arriving message shows a mark, and moves nothing', async () => {
    await benSays('By the door');

    expect(ana).toHaveControl('1 new message');
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

it('notes a new name', async () => {
  ben.editProfile({displayName: 'Cy'});

  await room.wait(MINUTE);

  expect(ana).toShow(/Ben. changed their name to .Cy/);
});

it.each([
  [1, /After \d\d:\d\d, they must also have Earshot open or a tag on/],
  [9, /\. They must also have Earshot open or a tag on/],
])('says what delivery needs after %i h apart', async (hours, text) => {
  ben.phone.setInRoom(false);

  await room.skip(hours * HOUR);

  expect(ana).toShow(text);
});

it('says in a closed chat that a request is waiting', async () => {
  await ben.radio.block(ana.key);
  await ben.radio.unblock(ana.key);
  await room.wait(MINUTE);

  await ben.radio.sendRequest(ana.key);
  await room.wait(TIME_TO_DELIVER);

  expect(ana).toShow('This chat is closed');
  expect(ana).toShow('Wants to chat');
});
