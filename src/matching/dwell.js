import {SECOND} from '@earshot/contract/time';

const DWELL_RSSI = -85;
const DWELL_TIME = 10 * SECOND;
// A phone can be heard 30 times a second. Two readings a second say as much.
const READING_GAP = SECOND / 2;
// In a crowd most adverts collide, so a shorter silence is no sign of leaving.
const LONGEST_SILENCE = 20 * SECOND;

// `times`, `levels` and `median` cover the last 10 s, and `count` every reading.
const createTrace = () => ({
  heardSince: null,
  count: 0,
  times: [],
  levels: [],
  median: null,
});

const silenceOf = ({times}, now) =>
  times.length === 0 ? Infinity : now - times.at(-1);

const hasReadings = (trace, now) => silenceOf(trace, now) <= DWELL_TIME;

const medianOf = levels => {
  const sorted = [...levels].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

// The median counts, and not every reading, because a body or a pocket fades
// single readings far below the threshold even at arm's length.
const isFaint = ({median}) => median !== null && median < DWELL_RSSI;

// Whether the rule was met at the last reading, however long ago that was.
const hadDwelt = trace =>
  trace.count > 0 &&
  trace.times.at(-1) - trace.heardSince >= DWELL_TIME &&
  !isFaint(trace);

const hasDwelt = (trace, now) => hasReadings(trace, now) && hadDwelt(trace);

// Changes the trace in place, since this runs for every advert in the room.
const addReading = (trace, rssi, now) => {
  const silence = silenceOf(trace, now);
  // iOS reports 127 when it has no reading.
  if (rssi >= 0 || silence < READING_GAP) {
    return;
  }
  // Ten seconds together are not undone by a silence, as when an iPhone was locked.
  if (silence > LONGEST_SILENCE && !hadDwelt(trace)) {
    trace.heardSince = now;
  }
  trace.count += 1;
  trace.times.push(now);
  trace.levels.push(rssi);
  while (now - trace.times[0] > DWELL_TIME) {
    trace.times.shift();
    trace.levels.shift();
  }
  trace.median = medianOf(trace.levels);
};

export {
  DWELL_TIME,
  addReading,
  createTrace,
  hadDwelt,
  hasDwelt,
  hasReadings,
  isFaint,
  silenceOf,
};
