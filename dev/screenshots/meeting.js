import {DAY, SECOND} from '@earshot/contract/time';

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

const towardsUs = (person, ...order) =>
  person.evaluate(({radio}, [command, text]) => {
    const us = radio.matches().find(match => match.peerName === 'Sam Rivera');
    return radio[command](us.peerKey, text);
  }, order);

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
  await say(phone, 'Hi Mira! We seem to be after the same thing.');
  await advance(10 * SECOND);
  await phone.press('Share contact');
  await phone.fill({'Contact e-mail': 'sam@example.com'});
  await shoot('own-contact');
  await phone.press('Save and share');
  await shoot('chat-contact-waiting');
  await advance(10 * SECOND);
  await say(phone, 'On my way after this talk.');
  await advance(SECOND);
  await shoot('chat');
  await phone.press('Find each other');
  await shoot('find-each-other');
  await phone.press('Close', 'Back', 'Radar');
};

const tourRequests = async ({phone, advance, addPerson, shoot}) => {
  const people = await Promise.all([LONG_NAMED, RIGHT_TO_LEFT].map(addPerson));
  await advance(40 * SECOND);
  for (const person of people) {
    await towardsUs(person, 'sendRequest');
  }
  await advance(20 * SECOND);
  await phone.control(/^Maximiliana/).scrollIntoViewIfNeeded();
  await shoot('radar-long-names');
  await phone.press(new RegExp(`^${RIGHT_TO_LEFT.name}`));
  await shoot('match-right-to-left');
  await phone.press('Back', /^Requests/);
  await shoot('requests');
  await phone.press('Radar', /^Maximiliana/, 'Accept');
  await advance(15 * SECOND);
  await towardsUs(people[0], 'offerContact');
  await say(phone, 'Where are you sitting?');
  await advance(10 * SECOND);
  await shoot('chat-contact-offered');
  await phone.set('In the room', false);
  await phone.press('Accept and share mine');
  await shoot('chat-contact-agreed');
  await phone.set('In the room', true);
  await advance(20 * SECOND);
  await phone.press('Back', 'Back', /^Connections/);
  await towardsUs(people[0], 'sendMessage', 'Third row, on the left.');
  await advance(10 * SECOND);
  await shoot('connections');
  await phone.fill({Search: 'nobody'});
  await shoot('connections-no-one-found');
  await phone.fill({Search: ''});
};

const tourSafety = async ({phone, advance, shoot}) => {
  await phone.press(new RegExp(`^${RIGHT_TO_LEFT.name}`), 'Decline');
  await shoot('match-declined');
  await phone.press('More');
  await shoot('match-menu');
  await phone.press('Block');
  await shoot('block-question');
  await phone.press('Cancel', 'More', 'Remove');
  await shoot('remove-question');
  await phone.press('Cancel', 'More', 'Report', 'Spam or scam');
  await shoot('report');
  await phone.text("Their phone's key").scrollIntoViewIfNeeded();
  await shoot('report-preview');
  await phone.press('Send report');
  await shoot('report-sent');
  await advance(10 * SECOND);
};

const tourTheDayAfter = async ({phone, jump, shoot}) => {
  await phone.press('Radar', 'Stealth', /^Connections/, /^Maximiliana/);
  await say(phone, 'Are you still here?');
  await shoot('chat-stealth');
  await phone.press('Back', 'Radar');
  await shoot('radar-stealth');
  await phone.set('In the room', false);
  await phone.press('Be visible', /^Connections/, /^Maximiliana/);
  await jump(DAY);
  await say(phone, 'Good to meet you yesterday.');
  await shoot('chat-failed-and-queued');
  await phone.press('More', 'Details and note');
  await shoot('match-out-of-range');
  await phone.press(/Private note/);
  await phone.fill({Note: 'Send her the clinic pilot results.'});
  await shoot('note');
  await phone.press('Back');
  await shoot('discard-question');
  await phone.press('Cancel', 'Save');
  await phone.text('Private note').scrollIntoViewIfNeeded();
  await shoot('match-with-note');
  await phone.press('More', 'Block', 'Block');
};

const tourMeeting = async tour => {
  await tourFirstChat(tour);
  await tourRequests(tour);
  await tourSafety(tour);
  await tourTheDayAfter(tour);
};

export {tourMeeting};
