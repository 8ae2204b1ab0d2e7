import {
  DWELL_TIME,
  addReading,
  createTrace,
  hasDwelt,
  hasReadings,
} from '../../matching/dwell';
import {TICK} from '../constants';
import {LinkError} from '../link/linkErrors';

const judge = (trace, now) => (hasDwelt(trace, now) ? 'passed' : 'notYet');

// What this phone's own readings say. A dozing iPhone hears each peer only once.
const ownDwell = ({steadyClock, isDozing}, {trace}) => {
  const now = steadyClock.now();
  return hasReadings(trace, now) && !isDozing() ? judge(trace, now) : 'unheard';
};

const measureLink = async ({steadyClock}, call, channel) => {
  const trace = createTrace();
  for (let waited = 0; waited <= DWELL_TIME; waited += TICK) {
    await new Promise(resolve => steadyClock.setTimeout(resolve, TICK));
    addReading(trace, await call.readRssi(), steadyClock.now());
    // Or the peer would take the silence for a dead link.
    channel.send('measured', 'measuring');
  }
  const verdict = judge(trace, steadyClock.now());
  channel.send('measured', verdict);
  return verdict;
};

const awaitMeasurement = async channel => {
  let verdict = 'measuring';
  while (verdict === 'measuring') {
    verdict = await channel.receive('measured');
  }
  return verdict;
};

// Either phone can say "not yet", and one with no readings takes the other's
// word. If neither has any, the dialler measures the open link.
const passDwellGate = async (radio, call, channel, dwells) => {
  let verdict = dwells.includes('notYet') ? 'notYet' : 'passed';
  if (dwells.every(dwell => dwell === 'unheard')) {
    verdict = call.isDialler
      ? await measureLink(radio, call, channel)
      : await awaitMeasurement(channel);
  }
  if (verdict === 'notYet') {
    throw new LinkError('Not near for long enough yet');
  }
};

export {ownDwell, passDwellGate};
