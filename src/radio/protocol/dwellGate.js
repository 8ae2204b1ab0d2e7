import {
  DWELL_TIME,
  addReading,
  createTrace,
  hadDwelt,
  hasDwelt,
  hasReadings,
  silenceOf,
} from '../../matching/dwell';
import {RANGE, TICK} from '../constants';
import {DwellNotMet} from '../link/linkErrors';

const judge = (trace, now) => (hasDwelt(trace, now) ? 'passed' : 'notYet');

const awaitMeasurement = async channel => {
  let verdict = 'measuring';
  while (verdict === 'measuring') {
    verdict = await channel.receive('measured');
  }
  return verdict;
};

// Keeps two strangers from swapping cards before they have met the dwell rule.
const createDwellGate = ({clock, isIosBackground}) => {
  // A backgrounded iPhone has only the readings that it took on screen. If those
  // fell short or are old, the two may well have moved since.
  const ownVerdict = trace => {
    const now = clock.now();
    if (isIosBackground()) {
      const isRecent = silenceOf(trace, now) < RANGE.lostAfter;
      return isRecent && hadDwelt(trace) ? 'passed' : 'unheard';
    }
    return hasReadings(trace, now) ? judge(trace, now) : 'unheard';
  };

  const measureLink = async (link, channel) => {
    const trace = createTrace();
    for (let waited = 0; waited <= DWELL_TIME; waited += TICK) {
      await new Promise(resolve => clock.setTimeout(resolve, TICK));
      addReading(trace, await link.readRssi(), clock.now());
      // Or the peer would take the silence for a dead link.
      channel.send('measured', 'measuring');
    }
    const verdict = judge(trace, clock.now());
    channel.send('measured', verdict);
    return verdict;
  };

  // Either phone can say "not yet", and one with no readings takes the other's
  // word. If neither has any, the dialler measures the open link.
  const pass = async ({link, isDialler}, channel, verdicts) => {
    let verdict = verdicts.includes('notYet') ? 'notYet' : 'passed';
    if (verdicts.every(each => each === 'unheard')) {
      verdict = isDialler
        ? await measureLink(link, channel)
        : await awaitMeasurement(channel);
    }
    if (verdict === 'notYet') {
      throw new DwellNotMet();
    }
  };

  return {ownVerdict, pass};
};

export {createDwellGate};
