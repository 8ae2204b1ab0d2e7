import {save} from '../../src/redux/actions/storageActions';
import {
  selectUnlockedEvents,
  unlockedEventSlice,
} from '../../src/redux/reducers/eventReducer';
import {hostEvent} from '../server/support/events';
import {headlessRoomForEachTest} from '../support/headlessRoom';

const room = headlessRoomForEachTest();

describe('an event that version 1.0 unlocked, with its code and no pass', () => {
  let host, phone;
  beforeEach(async () => {
    host = await hostEvent(room);
    phone = await room.addApp('Ana');
    const {id, name, eventKey, startsAt, endsAt, code} = host.event;
    const stored = {eventId: id, name, eventKey, startsAt, endsAt, code};
    await phone.dispatch(
      save(unlockedEventSlice, unlockedEventSlice.actions.unlocked(stored)),
    );
    await phone.restart();
  });

  const unlocked = () => phone.select(selectUnlockedEvents)[0];

  it('gets a change that follows a new code', async () => {
    await host.renewCode();
    await host.edit({name: 'Makers Week'});

    await phone.sync();

    expect(unlocked().name).toBe('Makers Week');
  });

  it('gets the new key when it turns private', async () => {
    const {eventKey} = (await host.edit({isPrivate: true})).body;

    await phone.sync();

    expect(unlocked().eventKey).toBe(eventKey);
  });

  it('drops a code that no longer works', async () => {
    await host.renewCode();

    await phone.sync();

    expect(unlocked()).not.toHaveProperty('code');
  });
});
