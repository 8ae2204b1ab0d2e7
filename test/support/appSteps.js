import {profileSchema} from '@earshot/contract/profile';
import {SECOND} from '@earshot/contract/time';
import {turnOffLock} from '../../src/redux/actions/lockActions';
import {askForBluetooth} from '../../src/redux/actions/preferenceActions';
import {saveProfile} from '../../src/redux/actions/profileActions';
import {signUp as signUpAction} from '../../src/redux/actions/sessionActions';
import {LIKE_MINDED, TIME_TO_MEET} from './radioRoom';

// The steps that most tests start from.

const PASSWORD = 'a long password';
const TIME_TO_DELIVER = 20 * SECOND;

const loginOf = name => ({
  'E-mail': `${name.toLowerCase()}.login@example.com`,
  Password: PASSWORD,
});

const passAgeGate = async phone => {
  await phone.fill({Day: '1', Month: '2', Year: '1990'});
  await phone.press('Continue');
};

const createAccount = async (phone, name = phone.name) => {
  await passAgeGate(phone);
  await phone.fill(loginOf(name));
  await phone.press('Create account');
};

const signIn = async (phone, name = phone.name) => {
  await phone.press('I have an account');
  await phone.fill(loginOf(name));
  await phone.press('Sign in');
};

const signUp = async (
  phone,
  {name = phone.name, interests = LIKE_MINDED.interests, fields} = {},
) => {
  await createAccount(phone, name);
  await phone.fill({
    'Display name': name,
    'Contact e-mail': `${name.toLowerCase()}@example.com`,
    ...fields,
  });
  await phone.press(...interests, 'Save', 'Continue', 'Not now');
  return phone;
};

// A phone on Radar. It signs up through the store, which is far quicker than
// through the screens.
const signedIn = (
  room,
  name,
  {hardware, interests = LIKE_MINDED.interests, fields = {}} = {},
) => {
  const {'E-mail': email, Password: password} = loginOf(name);
  const profile = profileSchema.parse({
    displayName: name,
    interests,
    headline: fields.Headline ?? '',
    contactEmail:
      fields['Contact e-mail'] ?? `${name.toLowerCase()}@example.com`,
    contactPhone: fields.Phone ?? '',
  });
  const prepare = async ({dispatch}) => {
    await dispatch(signUpAction({email, password, birthDate: '1990-02-01'}));
    await dispatch(saveProfile(profile));
    await dispatch(askForBluetooth());
    await dispatch(turnOffLock());
  };
  return room.addPhone(name, {...hardware, prepare});
};

const setIntent = (phone, choices = LIKE_MINDED.tags) =>
  phone.press('Set intent', ...choices, 'Save');

const say = async (phone, text) => {
  await phone.fill({Message: text});
  await phone.press('Send');
};

// Ana runs the whole app. Ben is only a radio, which is quicker.
const matchedWithBen = async (room, {ana: anaOptions, ben: benTraits} = {}) => {
  const ana = await signedIn(room, 'Ana', anaOptions);
  await setIntent(ana);
  const ben = await room.addRadio('Ben', benTraits);
  await room.wait(TIME_TO_MEET);
  ana.key = ben.radio.matches()[0].peerKey;
  return {ana, ben};
};

// Leaves Ana in the chat.
const chattingWithBen = async (room, options) => {
  const {ana, ben} = await matchedWithBen(room, options);
  await ben.radio.sendRequest(ana.key);
  await room.wait(TIME_TO_DELIVER);
  await ana.press(/^Requests/, 'Accept');
  await room.wait(TIME_TO_DELIVER);
  return {ana, ben};
};

export {
  PASSWORD,
  TIME_TO_DELIVER,
  chattingWithBen,
  createAccount,
  loginOf,
  matchedWithBen,
  passAgeGate,
  say,
  setIntent,
  signIn,
  signUp,
  signedIn,
};
