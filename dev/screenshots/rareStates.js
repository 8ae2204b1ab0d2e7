import {DAY, SECOND} from '@earshot/contract/time';
import {signIn, signUp, towardsUs} from './steps.js';

const neverAnswer = () => {};

const openRemovedMatch = ({tray}) =>
  tray.press({target: {screen: 'match', peerKey: 'gone'}});

const removeBluetooth = phone => {
  const {launch} = phone;
  phone.launch = () => {
    const services = launch();
    const watchState = listener => {
      setTimeout(() => listener('unsupported'));
      return () => {};
    };
    return {...services, central: {...services.central, watchState}};
  };
};

const tourLoading = async ({page, phone, shoot}) => {
  await page.route(/\/(auth\/passkeys|events)$/, neverAnswer);
  await phone.press('Settings', 'Passkeys');
  await shoot('passkeys-loading');
  await phone.press('Back', 'Organiser console', 'Become an organiser');
  await phone.see('Your events');
  await shoot('console-loading');
  await page.unrouteAll();
  await phone.press('Back', 'Radar');
};

const tourQuestions = async ({iphone, shoot}) => {
  await iphone.set('Bluetooth', false);
  await shoot('bluetooth-off-iphone', iphone);
  await iphone.press('Events', 'Manage Makers Summit', /^Remove /);
  await shoot('remove-beacon-question', iphone);
  await iphone.press('Cancel');
  await shoot('beacon-with-bluetooth-off', iphone);
  await iphone.press('Delete event');
  await shoot('delete-event-question', iphone);
};

const tourExpiredRequest = async ({phone, addPerson, advance, jump, shoot}) => {
  await phone.press('Set intent', 'coffee', 'Save');
  const person = await addPerson({
    name: 'Ines Costa',
    tags: ['coffee'],
    interests: [],
  });
  await advance(40 * SECOND);
  await towardsUs(person, 'sendRequest');
  await advance(30 * SECOND);
  await jump(DAY);
  await advance(20 * SECOND);
  await phone.press(/^Requests/);
  await shoot('requests-after-expiry');
  await phone.press(/^Connections/, /^Ines/);
  await shoot('request-expired');
};

const tourRareStates = async tour => {
  const {phone, iphone, shoot} = tour;
  await signUp(phone);
  await signIn(iphone, 'olga@example.com');
  await tourLoading(tour);
  await tourQuestions(tour);
  await tourExpiredRequest(tour);

  await phone.change(openRemovedMatch);
  await shoot('no-longer-here');
  await phone.change(removeBluetooth);
  await phone.restart();
  await phone.see('No Bluetooth LE');
  await shoot('no-bluetooth-le');
};

export {tourRareStates};
