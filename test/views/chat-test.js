import {DAY, MINUTE} from '@earshot/contract/time';
import {fireEvent} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {appRoomForEachTest} from '../support/appRoom';
import {TIME_TO_DELIVER, chattingWithBen, say} from '../support/appSteps';

const room = appRoomForEachTest();

describe('Chat', () => {
  let ana, ben;
  beforeEach(async () => {
    ({ana, ben} = await chattingWithBen(room));
    AccessibilityInfo.announceForAccessibility.mockClear();
  });

  const benSays = async (...texts) => {
    await Promise.all(texts.map(text => ben.send(ana, text)));
    await room.wait(TIME_TO_DELIVER);
  };

  const reopen = async () => {
    await ana.restart();
    await ana.press(/^Connections/, /^Ben/);
  };

  it('keeps its messages through a restart', async () => {
    await benSays('By the door');

    await reopen();

    expect(ana).toShow('By the door');
  });

  it('keeps a draft through a restart', async () => {
    await ana.fill({Message: 'Half a thou'});

    await reopen();

    expect(ana.field('Message')).toHaveDisplayValue('Half a thou');
  });

  it('has no draft left after a send', async () => {
    await say(ana, 'Hello');

    await reopen();

    expect(ana.field('Message')).toHaveDisplayValue('');
  });

  it('counts unread messages on the tab', async () => {
    await ana.press('Back');

    await benSays('One', 'Two');

    expect(ana).toHaveControl('Connections, 2 new');
  });

  it('counts nothing as unread that arrived while it was open', async () => {
    await benSays('One');

    await ana.press('Back');

    expect(ana).toHaveControl('Connections');
  });

  it('separates the days', async () => {
    await benSays('Good night');
    await room.skip(DAY);

    await say(ana, 'Good morning');

    expect([ana.count('Yesterday'), ana.count('Today')]).toEqual([1, 1]);
  });

  it('copies a message on a long press', async () => {
    await benSays('Stand 42');

    await room.act(() =>
      fireEvent(ana.view().getByText('Stand 42'), 'longPress'),
    );

    expect(ana.system.log).toContainEqual({copied: 'Stand 42'});
  });

  it('sends a failed message again', async () => {
    ben.phone.setInRoom(false);
    await say(ana, 'Hello');
    await room.skip(DAY);
    ben.phone.setInRoom(true);

    await ana.press('Send again');
    await room.wait(MINUTE);

    expect(await ben.textsWith(ana)).toEqual(['Hello']);
  });

  it('loads old messages a page at a time', async () => {
    await benSays(
      ...Array.from({length: 60}, (_, index) => `Message ${index}`),
    );
    await reopen();
    const countLoaded = () => ana.field('Messages').props.data.length;
    const atFirst = countLoaded();

    await room.act(() => fireEvent(ana.field('Messages'), 'endReached'));

    expect([atFirst, countLoaded()]).toEqual([50, 60]);
  });

  it('refuses a message of 1,001 characters, with the reason', async () => {
    await ana.fill({Message: 'x'.repeat(1001)});

    expect(ana).toShow('A message can have at most 1000 characters.');
    expect(ana.control('Send')).toBeDisabled();
  });

  it('shows an error and keeps the text when the disk is full', async () => {
    await ana.fill({Message: 'Hello'});
    ana.disk.faults.isFull = true;

    await ana.press('Send');

    expect(ana).toShow(/could not save/);
    expect(ana.field('Message')).toHaveDisplayValue('Hello');
  });

  it('announces a new message to a screen reader', async () => {
    await benSays('By the door');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Ben: By the door',
    );
  });

  it('announces a delivery to a screen reader', async () => {
    await say(ana, 'Hello');
    await room.wait(TIME_TO_DELIVER);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Message delivered',
    );
  });
});
