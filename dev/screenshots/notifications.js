import {SECOND} from '@earshot/contract/time';
import {signUp, towardsUs} from './steps.js';

const MAXIMILIANA = {
  name: 'Maximiliana Wolfeschlegelstein',
  tags: ['coffee'],
  interests: ['Start-ups', 'Health', 'Running'],
};

const tourBanners = async ({phone, advance, addPerson, shoot}) => {
  // A banner goes by itself, so time moves on only until one shows.
  const advanceToBanner = async () => {
    for (let second = 0; second < 30; second += 1) {
      if (await phone.control('Dismiss').isVisible()) {
        return;
      }
      await advance(SECOND);
    }
  };

  await phone.press('Set intent', 'coffee', 'Save');
  const person = await addPerson(MAXIMILIANA);
  await advance(40 * SECOND);
  await towardsUs(person, 'sendRequest');
  await advanceToBanner();
  await shoot('banner-request');
  await phone.press('Dismiss', /^Requests/, 'Accept');
  await advance(20 * SECOND);
  await phone.press('Find each other');
  await towardsUs(
    person,
    'sendMessage',
    'Third row, on the left, by the door.',
  );
  await advanceToBanner();
  await shoot('banner-message');
};

const tourPermissions = async ({phone, shoot}) => {
  await phone.change(({system}) => {
    system.permissions.bluetooth = 'denied';
    system.permissions.notifications = 'blocked';
    system.answers.bluetooth = 'blocked';
  });
  await phone.restart();
  await phone.see('No permission');
  await shoot('permission-ran-out');
  await phone.press('Allow Bluetooth');
  await shoot('permission-blocked');
  await phone.press('Settings', 'Notifications');
  await shoot('notifications-refused');
};

const tourNotifications = async tour => {
  await signUp(tour.phone);
  await tourBanners(tour);
  await tourPermissions(tour);
};

export {tourNotifications};
