import {SECOND} from '@earshot/contract/time';
import {swapStage} from '../../src/chat/contacts';
import {isPending} from '../../src/matching/matchState';
import {openBareRadio, radioSettings} from '../standIns/bareRadio';
import {createSimulatedPhone} from '../standIns/simulatedPhone';
import {openBrowserDisk} from './browserDisk';
import {nobleCrypto} from './nobleCrypto';

const ANSWER_EVERY = 3 * SECOND;
const REPLIES = [
  'Hi! I am near the main door.',
  'Sounds good. After this talk?',
  'See you there.',
];

const SIMULATED_PEOPLE = [
  {
    name: 'Mira Haddad',
    headline: 'Second-time founder, digital health',
    tags: ['co-founder', 'ai'],
    interests: ['Start-ups', 'Health', 'Running'],
    email: 'mira@example.com',
    phone: '+442079460001',
  },
  {
    name: 'Tomas Lind',
    headline: 'Machine learning engineer',
    tags: ['co-founder', 'ai'],
    interests: ['Start-ups', 'Robotics', 'Music'],
    email: 'tomas@example.com',
  },
  {
    name: 'Priya Nair',
    headline: 'Product designer',
    tags: ['co-founder', 'ai', 'design'],
    interests: ['Start-ups', 'Health', 'Design'],
    email: 'priya@example.com',
  },
];

// Someone with the real radio, who says yes to everything.
const addSimulatedPerson = async ({air, clock}, person) => {
  const phone = createSimulatedPhone({
    air,
    clock,
    disk: openBrowserDisk(person.name),
  });
  const {radio} = await openBareRadio({
    services: {...phone.launch(), crypto: nobleCrypto},
  });
  radio.configure(radioSettings(person));

  const answer = match => {
    const {peerKey, lastMessage, messageCount} = match;
    if (isPending(match, 'in', clock.now())) {
      radio.answerRequest(peerKey, true);
    } else if (swapStage(match) === 'theyOffered') {
      radio.offerContact(peerKey);
    } else if (lastMessage && !lastMessage.fromSelf) {
      radio.sendMessage(
        peerKey,
        REPLIES[Math.floor(messageCount / 2) % REPLIES.length],
      );
    }
  };

  const checkPhone = () => {
    radio.matches().forEach(answer);
    clock.setTimeout(checkPhone, ANSWER_EVERY);
  };
  checkPhone();
  const rename = name => radio.configure(radioSettings({...person, name}));
  return {phone, radio, rename};
};

export {SIMULATED_PEOPLE, addSimulatedPerson};
