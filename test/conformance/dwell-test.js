import {SECOND} from '@earshot/contract/time';
import {gunzipSync} from 'node:zlib';
import {addReading, createTrace, hasDwelt} from '../../src/matching/dwell';
import {csvRows, readPublicData} from './publicData';

const readNearTraces = () => {
  const traces = {};
  for (const [placement, feet, , time, rssi] of csvRows(
    gunzipSync(readPublicData('mit-matrix-rssi.csv.gz')),
  )) {
    if (Number(feet) <= 10) {
      (traces[`${placement} ${feet}`] ??= []).push({
        time: Number(time),
        rssi: Number(rssi),
      });
    }
  }
  return Object.values(traces);
};

const passes = (readings, {within = Infinity, loss = 0}) => {
  const trace = createTrace();
  let now = 0;
  return readings.some(({time, rssi}, index) => {
    // A gap of over a second is the logger pausing.
    now += Math.min(time - (readings[index - 1]?.time ?? time), SECOND);
    addReading(trace, rssi - loss, now);
    return now <= within && hasDwelt(trace, now);
  });
};

const traces = readNearTraces();

it('has 78 traces at 10 ft or less', () => {
  expect(traces).toHaveLength(78);
});

it('passes at least 74 of them within 15 s', () => {
  expect(
    traces.filter(readings => passes(readings, {within: 15 * SECOND})).length,
  ).toBeGreaterThanOrEqual(74);
});

it('passes none of them at any time when made 40 dB weaker', () => {
  expect(traces.filter(readings => passes(readings, {loss: 40})).length).toBe(
    0,
  );
});
