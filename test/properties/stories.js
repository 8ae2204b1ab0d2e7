import {DAY, HOUR, MINUTE, SECOND} from '@earshot/contract/time';
import fc from 'fast-check';
import {canRequest, isPending} from '../../src/matching/matchState';
import {UserFacingError} from '../../src/utils/userFacingError';
import {twoPhonesChatting} from '../support/radioRoom';

// A story is a list of things that two people in a chat do and suffer.

const openChatAgain = ({me, other, now}) => {
  const match = me.matchWith(other);
  if (match && isPending(match, 'in', now)) {
    return me.radio.answerRequest(other.key, true);
  }
  return match && canRequest(match, now) && me.radio.sendRequest(other.key);
};

const DEEDS = {
  send: async ({me, other, text}) => {
    if (me.matchWith(other)) {
      await me.send(other, text);
      me.written.push(text);
    }
  },
  offerContact: async ({me, other}) => {
    await me.radio.offerContact(other.key);
    me.hasAgreed ||= Boolean(me.matchWith(other));
  },
  remove: async ({me, other}) => {
    await me.radio.remove(other.key);
    me.removed.push(...me.written);
  },
  openChatAgain,
  walk: ({me, isOn}) => me.phone.setInRoom(isOn),
  kill: ({me}) => me.restart(),
  rotate: ({me, text}) => me.editProfile({headline: text}),
  stealth: ({me, isOn}) => me.configure({isStealth: !isOn}),
  bluetooth: ({me, isOn}) => me.phone.setBluetooth(isOn),
  disk: ({me, isOn}) => (me.phone.disk.faults.isFull = !isOn),
  jumpClock: ({me, jump}) => (me.phone.system.clockOffset += jump),
};
const WEIGHTS = {send: 12, openChatAgain: 4, remove: 1};

const step = fc.record({
  deed: fc.oneof(
    ...Object.keys(DEEDS).map(name => ({
      arbitrary: fc.constant(name),
      weight: WEIGHTS[name] ?? 3,
    })),
  ),
  isAna: fc.boolean(),
  isOn: fc.constantFrom(true, true, false),
  jump: fc.constantFrom(-3 * HOUR, 15 * MINUTE, DAY + HOUR),
  // Short pauses land the next deed in the middle of a frame or an exchange.
  pause: fc.constantFrom(0, 35, 65, 125, 400, 1500, 5 * SECOND, 25 * SECOND),
});

const stories = fc.array(step, {maxLength: 40, size: 'max'});

const mendEverything = person => {
  person.phone.disk.faults.isFull = false;
  person.phone.setInRoom(true);
  person.phone.setBluetooth(true);
  person.configure({isStealth: false});
};

// Notes what has arrived, since a later Remove would erase the evidence.
const observe = async (me, other) => {
  const messages = await me.messagesWith(other);
  me.inbox = messages.filter(({fromSelf}) => !fromSelf).map(({body}) => body);
  me.inbox.forEach(text => me.everReceived.add(text));
  me.states = Object.fromEntries(
    messages
      .filter(({fromSelf}) => fromSelf)
      .map(({body, state}) => [body, state]),
  );
  me.gotDetailsEarly ||=
    me.hasDecrypted('@example.com') && !(me.hasAgreed && other.hasAgreed);
};

// Plays a story, mends everything, and gives each direction of the chat.
const playStory = async (steps, seed) => {
  const {room, ana, ben} = await twoPhonesChatting({seed});
  for (const person of [ana, ben]) {
    Object.assign(person, {written: [], removed: [], everReceived: new Set()});
  }
  const waitAndObserve = async time => {
    await room.wait(time);
    await Promise.all([observe(ana, ben), observe(ben, ana)]);
  };

  for (const [index, {deed, isAna, pause, ...choices}] of steps.entries()) {
    const [me, other] = isAna ? [ana, ben] : [ben, ana];
    const now = room.clock.now() + me.phone.system.clockOffset;
    try {
      await DEEDS[deed]({me, other, now, text: `Step ${index}`, ...choices});
    } catch (error) {
      me.errors.push(error);
    }
    await waitAndObserve(pause);
  }
  [ana, ben].forEach(mendEverything);
  await waitAndObserve(3 * MINUTE);
  // What is queued for someone who has removed us can only run out of time.
  if (steps.some(({deed}) => deed === 'remove')) {
    await room.skip(60 * DAY);
    await waitAndObserve(MINUTE);
  }

  return [
    [ana, ben],
    [ben, ana],
  ].map(([sender, receiver]) => ({
    sender,
    receiver,
    crashes: sender.errors.filter(error => !(error instanceof UserFacingError)),
  }));
};

export {playStory, stories};
