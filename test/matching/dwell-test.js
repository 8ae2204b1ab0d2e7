import {SECOND} from '@earshot/contract/time';
import {addReading, createTrace, hasDwelt} from '../../src/matching/dwell';

const times = (count, rssi) => Array(count).fill(rssi);

// One reading a second. Null is a second in which nothing was heard.
const passes = readings => {
  const trace = createTrace();
  readings.forEach(
    (rssi, second) => rssi !== null && addReading(trace, rssi, second * SECOND),
  );
  return hasDwelt(trace, (readings.length - 1) * SECOND);
};

it.each([
  ['ten seconds at exactly -85', times(11, -85)],
  ['a strong signal with deep fades', [...times(6, -70), ...times(5, -99)]],
  [
    'someone who was far and has come near',
    [...times(60, -95), ...times(6, -70)],
  ],
  ['readings 15 s apart, as in a crowd', [-70, ...times(14, null), -70]],
  [
    'someone who has dwelt, as soon as they are heard again',
    [...times(11, -70), ...times(60, null), -70],
  ],
])('passes %s', (_, readings) => {
  expect(passes(readings)).toBe(true);
});

it.each([
  ['nine seconds, however strong', times(10, -40)],
  ['ten seconds at -86', times(11, -86)],
  ["a weak signal among iOS's 127s", [-95, ...times(9, 127), -95]],
  ['two glimpses a minute apart', [-50, ...times(60, null), -50]],
  ['someone who has left', [...times(20, -50), ...times(11, null)]],
])('does not pass %s', (_, readings) => {
  expect(passes(readings)).toBe(false);
});
