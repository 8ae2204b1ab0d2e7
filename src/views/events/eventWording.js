import dayjs from 'dayjs';
import {hasEnded, isOnNow} from '../../matching/anchors';
import {clockTime, isSameDay, plural} from '../wording';

// With no-break spaces, so that a line never ends inside a date.
const THIS_YEAR = 'ddd\u00A0D\u00A0MMM, HH:mm';
const WITH_YEAR = 'ddd\u00A0D\u00A0MMM YYYY,\u00A0HH:mm';

const formatTimes = ({startsAt, endsAt}, format) => {
  const inFull = time => dayjs(time).format(format);
  const end = isSameDay(startsAt, endsAt) ? clockTime(endsAt) : inFull(endsAt);
  return `${inFull(startsAt)} – ${end}`;
};

const timesWithYear = event => formatTimes(event, WITH_YEAR);

const eventTimes = (event, now) =>
  [event.startsAt, event.endsAt].every(time => dayjs(time).isSame(now, 'year'))
    ? formatTimes(event, THIS_YEAR)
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
