import {DAY, MINUTE, SECOND} from '@earshot/contract/time';
import {signUp, towardsUs} from './steps.js';

const SAME_AS_OURS = {
  tags: ['co-founder', 'ai'],
  interests: ['Start-ups', 'Health', 'Running'],
};
const LONG_NAMED = {
  ...SAME_AS_OURS,
  name: 'Maximiliana Wolfeschlegelstein',
  headline:
    'Chief interdisciplinary telecommunications infrastructure officer at Northwind',
  email: 'maximiliana.wolfeschlegelstein@northwind.example.com',
  phone: '+442079460002',
};
const RIGHT_TO_LEFT = {
  ...SAME_AS_OURS,
  name: 'ليلى عبد الرحمن',
  headline: 'مهندسة برمجيات في مجال الصحة',
};

const say = async (phone, text) => {
  await phone.fill({Message: text});
  await phone.press('Send');
};

const tourFirstChat = async ({phone, advance, shoot}) => {
  await phone.press(/^Mira Haddad/);
  await shoot('match');
  await phone.press('Send request');
  await shoot('match-request-sent');
  await advance(20 * SECOND);
  await phone.press('Back', 'Requests');
  await shoot('requests-accepted');
  await phone.press('Open chat');
  await shoot('chat-empty');
  await say(phone, 'Hi Mira! Our pilot is at example.com/clinics.');
  await advance(10 * SECOND);
  await shoot('chat-swap-suggested');
  await phone.press('example.com/clinics');
  await shoot('chat-link');
  await phone.press('Cancel', 'Share contact');
  await shoot('own-contact');
  await phone.set('In the room', false);
  await phone.press('Use sam@example.com', 'Save and share');
  await shoot('chat-offer-queued');
  await phone.set('In the room', true);
  await advance(30 * SECOND);
  await say(phone, 'On my way after this talk.');
  await advance(SECOND);
  await shoot('chat');
  await phone.press('Find each other');
  await shoot('find-each-other');
  await phone.press('Ask them to show theirs');
  await advance(15 * SECOND);
  await shoot('find-each-other-asked');
  await phone.press('Close');
  await say(phone, 'I can see you!');
  await phone.text('Hi Mira!').scrollIntoViewIfNeeded();
  await shoot('chat-scrolled-up');
  await advance(10 * SECOND);
  await shoot('chat-new-message');
  await phone.press('Back', 'Radar');
};

const tourRequests = async ({phone, advance, shoot}, people) => {
  for (const person of people) {
    await towardsUs(person, 'sendRequest');
  }
  await advance(20 * SECOND);
  await phone.press(/^Requests/);
  await shoot('requests');
  await phone.press(new RegExp(`^${RIGHT_TO_LEFT.name}`));
  await shoot('match-right-to-left');
  await phone.press('Decline');
  await shoot('match-declined');
  await phone.press('Back', 'Accept');
  await advance(15 * SECOND);
};

const tourTheirOffer = async ({phone, advance, shoot}, person) => {
  await towardsUs(person, 'offerContact');
  await say(phone, 'Where are you sitting?');
  await advance(10 * SECOND);
  await shoot('chat-contact-offered');
  await phone.set('In the room', false);
  await phone.press('Accept and share mine');
  await shoot('chat-contact-agreed');
  await phone.set('In the room', true);
  await advance(20 * SECOND);
};

const tourObstacles = async ({phone, advance, shoot}) => {
  await phone.set('Bluetooth', false);
  await phone.press('More', 'Details and note');
  await shoot('match-bluetooth-off');
  await phone.set('In the room', false);
  await phone.set('Bluetooth', true);
  await phone.press('Back', 'Back', 'Radar', 'Stealth');
  await phone.press(/^Connections/, /^Maximiliana/);
  await say(phone, 'Are you still here?');
  await shoot('chat-stealth');
  await phone.press('Back', 'Radar', 'Be visible');
  await phone.press(/^Connections/, /^Maximiliana/);
  await advance(10 * SECOND);
  await shoot('chat-out-of-range');
  await phone.press('Find each other');
  await shoot('find-each-other-out-of-range');
  await phone.press('Close');
};

const tourTheDayAfter = async ({phone, advance, jump, shoot}, person) => {
  await jump(DAY);
  await towardsUs(person, 'sendMessage', 'Sorry, I had to run.');
  await jump(10 * MINUTE);
  await say(phone, 'Good to meet you yesterday.');
  await shoot('chat-failed-and-queued');
  await phone.press('More', 'Details and note');
  await shoot('match-earlier');
  await phone.press(/Private note/);
  await phone.fill({Note: 'Send her the clinic pilot results.'});
  await shoot('note');
  await phone.press('Back');
  await shoot('discard-question');
  await phone.press('Cancel', 'Save');
  await phone.text('Private note').scrollIntoViewIfNeeded();
  await shoot('match-with-note');
  await phone.press('Back');
  await phone.set('In the room', true);
  await advance(MINUTE);
  await shoot('chat-late-message');
};

const tourClosedChat = async ({phone, advance, shoot}, person) => {
  await phone.press('More', 'Block', 'Block', 'Settings', 'Blocked people');
  await phone.press(/^Unblock/, 'Back', 'Radar', 'Set intent', 'Save');
  await phone.press(/^Connections/, /^Maximiliana/);
  await shoot('chat-closed');
  await person.evaluate(({rename}) => rename('Mira Haddad'));
  await advance(MINUTE);
  await towardsUs(person, 'sendRequest');
  await advance(20 * SECOND);
  await shoot('chat-new-name-and-request');
  await phone.press('More', 'Details and note');
  await shoot('match-new-name');
};

const tourMeeting = async tour => {
  const {phone, addPerson, advance} = tour;
  await signUp(phone);
  await phone.press('Set intent', 'co-founder', 'ai', 'Save');
  const people = await Promise.all([LONG_NAMED, RIGHT_TO_LEFT].map(addPerson));
  await advance(MINUTE);

  await tourFirstChat(tour);
  await tourRequests(tour, people);
  await tourTheirOffer(tour, people[0]);
  await tourObstacles(tour);
  await tourTheDayAfter(tour, people[0]);
  await tourClosedChat(tour, people[0]);
};

export {tourMeeting};
