import {MINUTE} from '@earshot/contract/time';
import {clockTime, dayName, isSameDay, timeOrDate} from '../wording';

// Messages stand in the order that they reached this phone, so one that was
// written while the two were apart can follow a later one. `placedAt` is the
// time of its place in the chat, which never runs backwards, and `previousAt`
// that of the message before. Both lists are newest first.
const placeInTime = (messages, now) => {
  const placed = [];
  for (const message of [...messages].reverse()) {
    const previousAt = placed.at(-1)?.placedAt ?? 0;
    const placedAt = Math.max(previousAt, Math.min(message.sentAt, now));
    placed.push({...message, placedAt, previousAt});
  }
  return placed.reverse();
};

// Null for all but the first message of a day.
const dayHeading = ({placedAt, previousAt}, now) =>
  isSameDay(previousAt, placedAt) ? null : dayName(placedAt, now);

const timeLabel = ({sentAt, placedAt}) => {
  if (!isSameDay(sentAt, placedAt)) {
    return `Written ${timeOrDate(sentAt, placedAt)}, ${clockTime(sentAt)}`;
  }
  return placedAt - sentAt >= MINUTE
    ? `Written at ${clockTime(sentAt)}`
    : clockTime(sentAt);
};

export {dayHeading, placeInTime, timeLabel};
