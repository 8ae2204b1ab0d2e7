import {MINUTE, SECOND} from '@earshot/contract/time';
import {signUp} from './steps.js';

const TIME_TO_ANSWER = 20 * SECOND;

const tourAdvice = async ({phone, advance, shoot}) => {
  await phone.press('Set intent', 'investing', 'jobs', 'feedback');
  await phone.press('speaker', 'open source', 'Save');
  await advance(1.5 * MINUTE);
  await shoot('radar-advice');

  await phone.press('Set intent');
  await shoot('set-intent-nearby');
  await phone.press('jobs', 'feedback', 'speaker', 'open source');
  await shoot('set-intent-forecast');
  await phone.press('Back', 'Discard', /^Keep only/);
  await shoot('radar-matches-coming');
  await advance(MINUTE);
  await shoot('radar-after-advice');
};

const tourConnections = async ({phone, advance, shoot}) => {
  await phone.press(/^Helen/, 'Send request');
  await advance(TIME_TO_ANSWER);
  await phone.press('Open chat');
  await phone.fill({Message: 'Do you have ten minutes?'});
  await phone.press('Send', 'Back', 'Back');
  await advance(TIME_TO_ANSWER);
  await phone.press('Set intent', 'investing', 'speaker', 'Save');
  await advance(MINUTE);
  await shoot('radar-earlier-matches');

  await phone.press(/^Connections/);
  await shoot('connections');
  await phone.press('Chats');
  await shoot('connections-chats');
  await phone.press('Contacts');
  await shoot('connections-no-contacts');
  await phone.press('All');
  await phone.fill({Search: 'soren'});
  await shoot('connections-search');
};

const tourFullRoom = async tour => {
  await signUp(tour.phone);
  await tour.page.getByRole('button', {name: 'Fill the room'}).click();
  await tourAdvice(tour);
  await tourConnections(tour);
};

export {tourFullRoom};
