import {MINUTE} from '@earshot/contract/time';
import {render, screen} from '@testing-library/react-native';
import SampleAdBanner from '../../dev/standIns/SampleAdBanner';
import {ANA, deleteAccount, onPasskeys} from '../support/accountSteps';
import {appRoomForEachTest} from '../support/appRoom';
import {chattingWithBen, signedIn} from '../support/appSteps';
import {storedNames} from '../support/headlessRoom';

const room = appRoomForEachTest();

it('shows the sign-in e-mail, even after a restart offline', async () => {
  const ana = await signedIn(room, 'Ana');
  await ana.setOnline(false);
  await ana.restart();

  await ana.press('Settings');

  expect(ana).toShow(ANA.email);
});

it('says that the current password is wrong, and stays signed in', async () => {
  const ana = await signedIn(room, 'Ana');
  await ana.press('Settings', 'Change password');
  await ana.fill({
    'Current password': 'a wrong guess',
    'New password': 'another password',
  });

  await ana.press('Save');

  expect(ana).toShow('That is not your current password.');
});

describe('ad consent', () => {
  it('says what it changes', async () => {
    const ana = await signedIn(room, 'Ana');

    await ana.press('Settings', 'Ad consent');

    expect(ana).toShow(/ads may be personalised/);
  });

  it.each([
    [true, 'Sample, personalised'],
    [false, 'Sample, not personalised'],
  ])('of %s shows on the sample banner as "%s"', (hasConsent, text) => {
    render(<SampleAdBanner hasConsent={hasConsent} />);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('passkeys', () => {
  const hardware = {passkeys: {isSupported: () => false}};

  it('are not in Settings on a system that has none', async () => {
    const ana = await signedIn(room, 'Ana', {hardware});

    await ana.press('Settings');

    expect(ana).not.toHaveControl('Passkeys');
  });

  it('are not on Sign in on a system that has none', async () => {
    const phone = await room.addPhone('Ana', hardware);

    await phone.press('I already have an account');

    expect(phone).not.toHaveControl('Sign in with a passkey');
  });

  it('are not said to be none when the list cannot be loaded', async () => {
    const ana = await onPasskeys(room);

    await ana.setOnline(false);

    expect(ana).toShow('Your passkeys could not be loaded');
  });
});

describe('deleting the account', () => {
  it('wipes its records and keys from the phone', async () => {
    const {ana} = await chattingWithBen(room);
    await ana.press('Back');

    await deleteAccount(ana);
    await room.skip(MINUTE);

    expect(storedNames(ana)).toEqual([]);
  });

  it('does nothing until DELETE is typed', async () => {
    await deleteAccount(await signedIn(room, 'Ana'), 'yes');

    expect(room.internet.calls).not.toContain('DELETE /account');
  });

  it('needs a connection, and wipes nothing without one', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.setOnline(false);
    const before = storedNames(ana);

    await deleteAccount(ana);

    expect(ana).toShow(/^Needs connection/);
    expect(storedNames(ana)).toEqual(before);
  });

  it('says that nothing was deleted when the session had ended', async () => {
    const ana = await signedIn(room, 'Ana');
    await room.server.query('DELETE FROM sessions');

    await deleteAccount(ana);

    expect(ana).toShow(/^Nothing was deleted/);
  });
});

it("does not give a removed passkey's name to the next", async () => {
  const phone = await onPasskeys(room);
  await phone.press('Add a passkey', 'Add a passkey');
  const removeFirst = phone.controlNames().find(name => /^Remove/.test(name));

  await phone.press(removeFirst, 'Remove');

  expect(phone).not.toHaveControl(removeFirst);
});
