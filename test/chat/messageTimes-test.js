import {
  dayHeading,
  placeInTime,
  timeLabel,
} from '../../src/views/chat/messageTimes';

const onMay = (day, time) => new Date(`2030-05-${day}T${time}`).getTime();
const NOW = onMay(15, '09:00');

// The headings and times that a chat shows, from the top down.
const labelsOf = (...times) =>
  placeInTime(times.map(sentAt => ({sentAt})).reverse(), NOW)
    .reverse()
    .flatMap(message => [dayHeading(message, NOW), timeLabel(message)])
    .filter(Boolean);

it('runs the days forwards when both wrote while apart, over midnight', () => {
  expect(
    labelsOf(onMay(15, '00:10'), onMay(14, '23:50'), onMay(15, '08:00')),
  ).toEqual(['Today', '00:10', 'Written 14 May, 23:50', '08:00']);
});

it('says when a late message of the same day was written', () => {
  expect(labelsOf(onMay(15, '08:30'), onMay(15, '08:05'))).toEqual([
    'Today',
    '08:30',
    'Written at 08:05',
  ]);
});

it('heads no day that has yet to come, after the clock was put back', () => {
  expect(labelsOf(onMay(16, '08:00'))[0]).toBe('Today');
});
