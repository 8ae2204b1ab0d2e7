import {SECOND} from '@earshot/contract/time';
import {signUp} from './steps.js';

const startChat = async ({phone, advance}) => {
  await signUp(phone);
  await phone.press('Set intent', 'co-founder', 'ai', 'Save');
  await advance(40 * SECOND);
  await phone.press(/^Mira Haddad/, 'Send request');
  await advance(20 * SECOND);
  await phone.press('Open chat');
  await phone.fill({Message: 'Please leave me alone.'});
  await phone.press('Send');
  await advance(15 * SECOND);
};

const tourReports = async ({phone, advance, shoot}) => {
  await startChat({phone, advance});
  await phone.press('More');
  await shoot('menu');
  await phone.press('Remove');
  await shoot('remove');
  await phone.press('Cancel', 'More', 'Block');
  await shoot('block');

  await phone.press('Cancel', 'More', 'Report');
  await shoot('report');
  await phone.press('Harassment or threats', 'Send report');
  await phone.text('Choose whether').scrollIntoViewIfNeeded();
  await shoot('report-unanswered');
  await phone.press('Include');
  await phone.text('They wrote').scrollIntoViewIfNeeded();
  await shoot('report-preview');
  await phone.set('Internet', false);
  await phone.press('Send report');
  await shoot('report-waiting');

  await phone.press('Settings', 'Blocked people');
  await shoot('blocked');
  await phone.press('Report Mira Haddad');
  await shoot('report-of-blocked');
  await phone.press('Back', 'Unblock Mira Haddad');
  await shoot('blocked-empty');
};

export {tourReports};
