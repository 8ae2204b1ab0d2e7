import {LIFETIME} from '../matching/matchState';

// The numbered log of what goes to one peer. Like the other rules that take a
// match, these change the draft that `matchStorage.change` hands them.

const enqueue = (match, item, now) => {
  match.queuedCount += 1;
  match.outbox.push({...item, number: match.queuedCount, queuedAt: now});
};

// A message can be in the log twice after "Send again". Once either copy is
// delivered, it stays delivered.
const markMessage = (match, {kind, position}, state) => {
  if (kind === 'message' && position in match.undelivered) {
    match.undelivered[position] = state;
  }
};

const giveUp = (match, item) => {
  if (!item.isGivenUp) {
    item.isGivenUp = true;
    markMessage(match, item, 'failed');
  }
};

const giveUpAll = match => match.outbox.forEach(item => giveUp(match, item));

const overdueItems = (match, now) =>
  match.outbox.filter(
    item =>
      ['message', 'request'].includes(item.kind) &&
      !item.isGivenUp &&
      now - item.queuedAt >= LIFETIME,
  );

const giveUpOverdue = (match, now) =>
  overdueItems(match, now).forEach(item => giveUp(match, item));

// An item that was given up goes as an empty one under its number. It is
// emptied only now, when the peer has said that it lacks it: until then a late
// acknowledgement still counts for the real one.
const startSending = (match, now) => {
  giveUpOverdue(match, now);
  const [item] = match.outbox;
  if (item.isGivenUp) {
    item.kind = 'empty';
  }
  markMessage(match, item, 'sent');
};

const acknowledge = (match, receivedCount, now) => {
  while (match.outbox[0]?.number <= receivedCount) {
    const {kind, position} = match.outbox.shift();
    if (kind === 'message') {
      delete match.undelivered[position];
      match.lastMessage.passedAt = now;
    }
  }
};

export {
  acknowledge,
  enqueue,
  giveUp,
  giveUpAll,
  giveUpOverdue,
  overdueItems,
  startSending,
};
