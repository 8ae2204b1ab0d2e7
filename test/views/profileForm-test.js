import {ANA} from '../support/accountSteps';
import {appRoomForEachTest} from '../support/appRoom';
import {createAccount, signedIn} from '../support/appSteps';

const room = appRoomForEachTest();

const renameOnAnotherPhone = () =>
  room.server.query("UPDATE profiles SET display_name = 'Ana Ruiz'");

const typeHeadline = async phone => {
  await phone.press('Settings', 'Edit profile');
  await phone.fill({Headline: 'Half a thou'});
};

it("opens on another phone's latest edit", async () => {
  const ana = await signedIn(room, 'Ana');
  await renameOnAnotherPhone();

  await ana.press('Settings', 'Edit profile');

  expect(ana.field('Display name')).toHaveDisplayValue('Ana Ruiz');
});

describe("when another phone's edit arrives in the middle of typing", () => {
  let ana;
  beforeEach(async () => {
    ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);
    await typeHeadline(ana);
    await ana.press('Books');
    await renameOnAnotherPhone();
    await ana.setOnline(true);
  });

  it('saves both', async () => {
    await ana.press('Save');

    expect(
      await room.server.query(
        'SELECT display_name, headline, interests FROM profiles',
      ),
    ).toEqual([
      {
        display_name: 'Ana Ruiz',
        headline: 'Half a thou',
        interests: expect.arrayContaining(['Books']),
      },
    ]);
  });

  it('still asks before the typing is thrown away', async () => {
    await ana.press('Back');

    expect(ana).toShow('Discard your changes?');
  });
});

it('fills in the sign-in e-mail as a contact with one tap', async () => {
  const phone = await room.addPhone('Ana');
  await createAccount(phone);

  await phone.press(`Use ${ANA.email}`);

  expect(phone.field('Contact e-mail')).toHaveDisplayValue(ANA.email);
});

it('is not replaced by the lock offer when the phone gains a passcode', async () => {
  const ana = await room.addPhone('Ana');
  ana.system.answers.hasPasscode = false;
  await ana.restart();
  await createAccount(ana);
  await ana.fill({'Display name': 'Ana'});
  await ana.press('Save', 'Continue');
  await typeHeadline(ana);

  await ana.setOnScreen(false);
  ana.system.answers.hasPasscode = true;
  await ana.setOnScreen(true);

  expect(ana.field('Headline')).toHaveDisplayValue('Half a thou');
});
