import {MINUTE} from '@earshot/contract/time';
import dayjs from 'dayjs';

const plural = (count, one, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;

// Keeps a right-to-left name from reordering the sentence around it.
const isolated = name => `\u2068${name}\u2069`;

const clockTime = time => dayjs(time).format('HH:mm');

const timeLeft = duration => {
  const minutes = Math.ceil(duration / MINUTE);
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
};

const isSameDay = (one, other) => dayjs(one).isSame(other, 'day');

const dayName = (time, now) => {
  if (isSameDay(time, now)) {
    return 'Today';
  }
  return isSameDay(dayjs(time).add(1, 'day'), now)
    ? 'Yesterday'
    : dayjs(time).format('ddd D MMM YYYY');
};

const timeOrDate = (time, now) =>
  isSameDay(time, now) ? clockTime(time) : dayjs(time).format('D MMM');

export {clockTime, dayName, isSameDay, isolated, plural, timeLeft, timeOrDate};
