import {SECOND} from '@earshot/contract/time';

const DWELL_RSSI = -85;
const DWELL_TIME = 10 * SECOND;
// A phone can be heard 30 times a second. Two readings a second say as much.
const READING_GAP = SECOND / 2;

const createTrace = () => ({heardSince: null, times: [], levels: []});

const silenceOf = ({times}, now) =>
  times.length === 0 ? Infinity : now - times.at(-1);

const hasReadings = (trace, now) => silenceOf(trace, now) <= DWELL_TIME;

// Changes the trace in place, since this runs for every advert in the room.
const addReading = (trace, rssi, now) => {
  // iOS reports 127 when it has no reading.
  if (rssi >= 0 || silenceOf(trace, now) < READING_GAP) {
    return;
  }
  if (!hasReadings(trace, now)) {
    trace.heardSince = now;
  }
  trace.times.push(now);
  trace.levels.push(rssi);
  while (now - trace.times[0] > DWELL_TIME) {
    trace.times.shift();
    trace.levels.shift();
  }
};

const medianRssi = ({levels}) => {
  const sorted = [...levels].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
};

// The median counts, and not every reading, because a body or a pocket fades
// single readings far below the threshold even at arm's length.
const hasDwelt = (trace, now) =>
  hasReadings(trace, now) &&
  trace.times.at(-1) - trace.heardSince >= DWELL_TIME &&
  medianRssi(trace) >= DWELL_RSSI;

export {DWELL_TIME, addReading, createTrace, hasDwelt, hasReadings};
