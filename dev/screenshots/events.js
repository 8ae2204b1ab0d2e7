/* global window */
import {MINUTE} from '@earshot/contract/time';
import {queryOnce} from '../database.js';
import {signUp} from './steps.js';

const tourEvents = async ({page, phone, shoot, jump, databaseUrl}) => {
  const privateBeacon = page.getByText('private, code');
  const code = (await privateBeacon.textContent()).split(' ').at(-1);
  const openLink = fragment =>
    page.evaluate(
      end =>
        window.room.phones.android.openLink(`${window.origin}/join#${end}`),
      fragment,
    );

  await openLink(code);
  await phone.see('Your event link is saved');
  await shoot('link-before-sign-up');
  await signUp(phone);
  await phone.see('Unlock this event?');
  await shoot('link-question');
  await openLink('WRONG123');
  await phone.see('may have been replaced');
  await shoot('link-replaced');
  await openLink('');
  await shoot('link-broken');
  await phone.set('Internet', false);
  await openLink(code);
  await shoot('link-offline');
  await phone.press('Forget the link');

  await phone.fill({'Event code': code});
  await phone.press('Unlock');
  await shoot('code-offline');
  await phone.set('Internet', true);
  await phone.press('Unlock');
  await phone.control('Forget Founders Dinner').scrollIntoViewIfNeeded();
  await shoot('events');
  await phone.press('Report Makers Summit');
  await shoot('report');
  await phone.press('Back');

  await privateBeacon.click();
  await page.getByText('Makers Summit: public').click();
  await jump(16 * MINUTE);
  await phone.see('hears none of its beacons');
  await shoot('no-beacon');
  await phone.press('Radar');
  await shoot('no-beacon-on-radar');

  await queryOnce(databaseUrl, 'DELETE FROM events');
  await phone.restart();
  await phone.press('Events');
  await phone.see('Cancelled');
  await shoot('cancelled');
  await phone.press('Forget Founders Dinner', 'Forget');
  await shoot('empty');

  const {width, height} = await phone.frame.boundingBox();
  await page.goto(new URL(`/join#${code}`, page.url()).href);
  await page.setViewportSize({width, height});
  await shoot('page-without-the-app', {frame: page});
};

export {tourEvents};
