import {DAY, MINUTE} from '@earshot/contract/time';
import {saveProfile} from '../../src/redux/actions/profileActions';
import {signIn, signUp} from '../../src/redux/actions/sessionActions';
import {
  EMPTY_PROFILE,
  selectProfile,
} from '../../src/redux/reducers/profileReducer';
import {signupForm} from '../server/support/client';
import {headlessRoomForEachTest} from '../support/headlessRoom';
import {answerWith} from '../support/testInternet';

const room = headlessRoomForEachTest();

// A minute passes before each edit.
const edit = async (phone, changes) => {
  await room.clock.jump(MINUTE);
  const profile = phone.select(selectProfile) ?? EMPTY_PROFILE;
  await phone.dispatch(saveProfile({...profile, ...changes}));
};

let first;
let second;
beforeEach(async () => {
  const form = signupForm();
  first = await room.addPhone('First');
  await first.dispatch(signUp(form));
  await edit(first, {displayName: 'Ana'});
  second = await room.addPhone('Second');
  await second.dispatch(signIn(form));
});

const expectOnBothPhones = async fields => {
  await first.sync();
  await second.sync();
  expect([
    first.select(selectProfile),
    second.select(selectProfile),
  ]).toMatchObject([fields, fields]);
};

it('sends an offline edit after a restart', async () => {
  await first.setOnline(false);
  await edit(first, {headline: 'Written offline'});

  await first.restart();

  await expectOnBothPhones({headline: 'Written offline'});
});

it('sends an edit once the server has stopped failing', async () => {
  room.internet.intercept = answerWith(503, '{}');
  await edit(second, {headline: 'Written in an outage'});

  room.internet.intercept = null;
  await room.clock.jump(MINUTE);
  await room.internet.whenQuiet();

  await expectOnBothPhones({headline: 'Written in an outage'});
});

it('takes the later of two edits, even if the earlier one is sent last', async () => {
  await first.setOnline(false);
  await edit(first, {headline: 'Earlier'});

  await edit(second, {headline: 'Later'});

  await expectOnBothPhones({headline: 'Later'});
});

it("does not let an untouched field undo another phone's edit", async () => {
  await edit(first, {headline: 'From the first'});

  await edit(second, {displayName: 'From the second'});

  await expectOnBothPhones({
    headline: 'From the first',
    displayName: 'From the second',
  });
});

it('keeps the later edit of a phone whose clock is five minutes slow', async () => {
  second.system.clockOffset = -5 * MINUTE;
  await edit(first, {headline: 'Earlier'});

  await edit(second, {headline: 'Later'});

  await expectOnBothPhones({headline: 'Later'});
});

it('drops the earlier edit of a phone whose clock is a day fast', async () => {
  first.system.clockOffset = DAY;
  await first.setOnline(false);
  await edit(first, {headline: 'Earlier'});

  await edit(second, {headline: 'Later'});

  await expectOnBothPhones({headline: 'Later'});
});

it('keeps an edit that is made while the one before it is being sent', async () => {
  const profile = first.select(selectProfile);

  await first.dispatch(async dispatch => {
    await dispatch(saveProfile({...profile, headline: 'Being sent'}));
    await dispatch(saveProfile({...profile, headline: 'Made meanwhile'}));
  });

  await expectOnBothPhones({headline: 'Made meanwhile'});
});

it.each([
  [
    'an older profile',
    "UPDATE profiles SET display_name = 'Old', last_edits = '{}', updated_at = '2020-01-01'",
  ],
  ['no profile', 'DELETE FROM profiles'],
])(
  'gives the profile back to a server that was restored with %s',
  async (_, restore) => {
    await room.server.query(restore);

    await first.sync();

    expect(
      await room.server.query('SELECT display_name FROM profiles'),
    ).toEqual([{display_name: 'Ana'}]);
  },
);

it('sends an edit that the first release stored and had not sent', async () => {
  await room.clock.jump(MINUTE);
  const fields = {
    ...first.select(selectProfile),
    headline: 'Stored before the update',
    updatedAt: new Date(room.clock.now()).toISOString(),
  };
  await first.dispatch((dispatch, getState, {account}) =>
    account
      .records()
      .write({profile: {fields, isSynced: false, role: 'attendee'}}),
  );

  await first.restart();

  await expectOnBothPhones({headline: 'Stored before the update'});
});
