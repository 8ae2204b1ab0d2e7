import {HOUR} from '@earshot/contract/time';
import {appRoomForEachTest} from '../support/appRoom';
import {
  PASSWORD,
  createAccount,
  loginOf,
  passAgeGate,
  signIn,
  signedIn,
} from '../support/appSteps';
import {answerWith} from '../support/testInternet';

const room = appRoomForEachTest();

describe('Welcome', () => {
  const enter = async (Day, Month, Year) => {
    const phone = await room.addPhone('Ana');
    await phone.fill({Day, Month, Year});
    await phone.press('Continue');
    return phone;
  };

  it.each([
    ['18 today', '14', '5', '2012'],
    ['typed with spaces and zeros', ' 01', '02 ', '1990'],
    ['typed in Arabic digits', '١', '٢', '١٩٩٠'],
  ])('lets through a birth date that is %s', async (_, ...parts) => {
    const phone = await enter(...parts);

    expect(phone).toHaveControl('Create account');
  });

  it.each([
    ['30', '2', '1990', 'That date does not exist.'],
    ['1', '2', '90', 'Enter the year with four digits.'],
    ['15', '5', '2012', 'You must be 18 or older to use Earshot.'],
  ])('answers %s/%s/%s with "%s"', async (day, month, year, message) => {
    const phone = await enter(day, month, year);

    expect(phone).toShow(message);
  });

  it('takes an error away when the date is corrected', async () => {
    const phone = await enter('30', '2', '1990');

    await phone.fill({Day: '28'});

    expect(phone).not.toShow('That date does not exist.');
  });

  it('lets someone who has an account skip the birth date', async () => {
    const phone = await room.addPhone('Ana');

    await phone.press('I already have an account');

    expect(phone).toHaveControl('Sign in');
  });

  // The room opens on 14 May 2030, at 09:00 UTC.
  describe("goes by the phone's own date", () => {
    let timeZone;
    const setUtcOffset = hours => {
      timeZone = jest
        .spyOn(Date.prototype, 'getTimezoneOffset')
        .mockReturnValue(-60 * hours);
    };
    afterEach(() => timeZone.mockRestore());

    it('and refuses someone in Honolulu on the eve of turning 18', async () => {
      setUtcOffset(-10);

      expect(await enter('14', '5', '2012')).toShow(/must be 18 or older/);
    });

    it('and signs up someone in Sydney on their birthday morning', async () => {
      setUtcOffset(10);
      await room.skip(12 * HOUR);
      const phone = await enter('15', '5', '2012');
      await phone.fill(loginOf('Ana'));

      await phone.press('Create account');

      expect(phone).toShow('Profile setup');
    });
  });
});

describe('Sign in', () => {
  it('has a title that says so while creating an account', async () => {
    const phone = await room.addPhone('Ana');

    await passAgeGate(phone);

    expect(phone).toShow('New account');
  });

  it('says offline that creating an account needs a connection', async () => {
    const phone = await room.addPhone('Ana');
    await phone.setOnline(false);

    await passAgeGate(phone);

    expect(phone).toShow(/^Creating an account needs a connection/);
  });

  it('keeps what was typed when the server refuses it', async () => {
    await signedIn(room, 'Ana');
    const second = await room.addPhone('Second');

    await createAccount(second, 'Ana');

    expect(second).toShow(/already/);
    expect(second.field('Password')).toHaveDisplayValue(PASSWORD);
  });

  it("drops a sign-up's error on changing to signing in", async () => {
    await signedIn(room, 'Ana');
    const second = await room.addPhone('Second');
    await createAccount(second, 'Ana');

    await second.press('I have an account');

    expect(second).not.toShow(/already has an account/);
  });

  it('skips Profile setup on a second phone', async () => {
    await signedIn(room, 'Ana');
    const second = await room.addPhone('Second');

    await passAgeGate(second);
    await signIn(second, 'Ana');

    expect(second).toShow('Permissions');
  });

  it('does not offer Profile setup while it cannot tell whether there is a profile', async () => {
    await signedIn(room, 'Ana');
    const second = await room.addPhone('Second');
    room.internet.intercept = ({call, pass}) =>
      call === 'GET /profile' ? answerWith(503, '{}')() : pass();

    await passAgeGate(second);
    await signIn(second, 'Ana');

    expect(second).toShow(/server is not answering/);
  });

  it('signs in with a mailed code and a new password', async () => {
    const ana = await signedIn(room, 'Ana');
    await ana.press('Settings', 'Sign out', 'Sign me out');
    await ana.fill(loginOf('Ana'));
    await ana.press('Forgot your password?', 'Send code');

    const [Code] = room.server.mails[0].text.match(/\d{4} ?\d{4}/);
    await ana.fill({Code, 'New password': 'another password'});
    await ana.press('Save and sign in');

    expect(ana).toHaveControl('Set intent');
  });
});

describe('Profile setup', () => {
  const saveWith = async fields => {
    const phone = await room.addPhone('Ana');
    await createAccount(phone);
    await phone.fill({'Display name': 'Ana', ...fields});
    await phone.press('Save');
    return phone;
  };

  it.each([
    [{'Display name': 'A'}, 'The name needs at least 2 characters.'],
    [{Headline: 'Mail ana@example.com'}, /Leave out the e-mail address/],
    [
      {Headline: 'Call 7946-0000', Phone: '+44 20 7946 0000'},
      /Leave out your phone number/,
    ],
    [{Phone: 'ask me'}, /Enter a phone number/],
  ])('refuses %j with the reason', async (fields, message) => {
    const phone = await saveWith(fields);

    expect(phone).toShow(message);
  });

  it('keeps what was typed in a refused field', async () => {
    const phone = await saveWith({Headline: 'x'.repeat(81)});

    expect(phone.field('Headline')).toHaveDisplayValue('x'.repeat(81));
  });

  it('leads to Permissions, before which nothing goes on air', async () => {
    const phone = await saveWith({});
    phone.system.permissions.bluetooth = 'granted';

    await phone.restart();
    await room.wait(5000);

    expect(phone).toShow(/nearby Earshot users receive your name/);
    expect(phone.device.advert).toBeNull();
  });
});
