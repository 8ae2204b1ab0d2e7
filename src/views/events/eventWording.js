import dayjs from 'dayjs';
import {hasEnded, isOnNow} from '../../matching/anchors';
import {clockTime, isSameDay, plural} from '../wording';

const formatTimes = ({startsAt, endsAt}, dateFormat) => {
  // With no-break spaces, so that a line never ends inside a date.
  const inFull = time =>
    `${dayjs(time).format(dateFormat).replace(/ /g, '\u00A0')}, ${clockTime(time)}`;
  const end = isSameDay(startsAt, endsAt) ? clockTime(endsAt) : inFull(endsAt);
  return `${inFull(startsAt)} – ${end}`;
};

const timesWithYear = event => formatTimes(event, 'ddd D MMM YYYY');

const eventTimes = (event, now) =>
  [event.startsAt, event.endsAt].every(time => dayjs(time).isSame(now, 'year'))
    ? formatTimes(event, 'ddd D MMM')
    : timesWithYear(event);

const eventStatus = (event, now) => {
  // An event that was deleted after its end did take place.
  if (event.cancelledAt && !hasEnded(event, event.cancelledAt)) {
    return 'Cancelled';
  }
  if (isOnNow(event, now)) {
    return 'On now';
  }
  return hasEnded(event, now) ? 'Ended' : 'Coming up';
};

const inviteText = (event, {code, link}) =>
  [
    event.name,
    timesWithYear(event),
    `Meet the people there with Earshot. Sign up before you arrive, and open this link or enter the code ${code} under Events:`,
    link,
  ].join('\n');

const resultText = (event, matchCount) =>
  [
    event.name,
    timesWithYear(event),
    `${plural(matchCount, 'match', 'matches')} made with Earshot, as reported by attendees' phones.`,
  ].join('\n');

export {eventStatus, eventTimes, inviteText, resultText, timesWithYear};
