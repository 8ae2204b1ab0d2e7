import {MINUTE, SECOND} from '@earshot/contract/time';
import {createVirtualClock} from '../../dev/standIns/virtualClock';
import {createSyncJob} from '../../src/api/syncJob';

const NO_JITTER = {randomBytes: length => Buffer.alloc(length)};

const failingJob = () => {
  const clock = createVirtualClock(0);
  const triedAt = [];
  const task = async () => {
    triedAt.push(clock.now() / SECOND);
    throw new Error('Unreachable');
  };
  return {
    clock,
    triedAt,
    job: createSyncJob({clock, crypto: NO_JITTER}, task, () => {}),
  };
};

it('doubles its pause after each failure', async () => {
  const {clock, triedAt, job} = failingJob();

  await job.run();
  await clock.advance(MINUTE);

  expect(triedAt).toEqual([0, 2, 6, 14, 30]);
});

it('tries no more once it is stopped', async () => {
  const {clock, triedAt, job} = failingJob();
  await job.run();

  job.stop();
  await clock.advance(MINUTE);

  expect(triedAt).toEqual([0]);
});
