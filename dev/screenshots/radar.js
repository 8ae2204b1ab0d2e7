import {SECOND} from '@earshot/contract/time';
import {signIn, signUp} from './steps.js';

const NEXT_SCAN = 35 * SECOND;

const tourObstacles = async ({phone, advance, shoot}) => {
  await phone.set('Bluetooth', false);
  await shoot('radar-bluetooth-off');
  await phone.change(({device}) => {
    device.isLocationOn = false;
    device.canAdvertise = false;
  });
  await phone.set('Bluetooth', true);
  await advance(NEXT_SCAN);
  await shoot('radar-location-off');
  await phone.change(({device}) => {
    device.isLocationOn = true;
    device.scanError = 'failed';
  });
  await advance(NEXT_SCAN);
  await shoot('radar-scan-failed');
  await phone.change(({device}) => (device.scanError = null));
  await advance(NEXT_SCAN);
  await shoot('radar-cannot-advertise');
  await phone.change(({device}) => (device.canAdvertise = true));
  await phone.set('Permission', false);
  await shoot('radar-no-permission');
  await phone.set('Permission', true);
};

const tourRadar = async tour => {
  const {phone, iphone, advance, shoot} = tour;
  await signUp(phone);
  await signIn(iphone, 'olga@example.com');
  await shoot('radar-no-intent');
  await phone.press('Requests');
  await shoot('requests-empty');
  await phone.press('Connections');
  await shoot('connections-empty');

  await phone.set('In the room', false);
  await phone.press('Radar', 'Set intent', 'co-founder', 'ai');
  await shoot('set-intent');
  await phone.press('Save');
  await shoot('radar-empty');
  await iphone.press('Set intent');
  await iphone.fill({
    'Add your own tag': 'a tag that goes on for far too long',
  });
  await iphone.press('Add tag', '8 h');
  await shoot('set-intent-iphone-error', iphone);
  await iphone.fill({'Add your own tag': ''});
  await iphone.press('ai', 'jobs', 'investing', 'speaker', 'mentoring');
  await iphone.press('co-founder');
  await shoot('set-intent-sixth-tag', iphone);
  await iphone.press('Back');
  await shoot('set-intent-discard', iphone);

  await tourObstacles(tour);
  await phone.set('In the room', true);
  await advance(45 * SECOND);
  await shoot('radar');
  await phone.press('Stealth');
  await shoot('radar-stealth');
};

export {tourRadar};
