import {PACE} from '../constants';

// Limits the dials to strangers whom no one has referred. Each reason in
// `PACE.bursts` has its own burst, and after that they share one slow rate.

const FRESH_PACE = {burstsLeft: PACE.bursts, nextSlowDialAt: 0};

const isPaced = reason => reason in PACE.bursts;

const isWithinPace = ({burstsLeft, nextSlowDialAt}, reason, now) =>
  !isPaced(reason) || burstsLeft[reason] > 0 || now >= nextSlowDialAt;

const paceAfterDial = (pace, reason, now) => {
  if (!isPaced(reason)) {
    return pace;
  }
  const left = pace.burstsLeft[reason];
  return left > 0
    ? {...pace, burstsLeft: {...pace.burstsLeft, [reason]: left - 1}}
    : {...pace, nextSlowDialAt: now + PACE.every};
};

export {FRESH_PACE, isWithinPace, paceAfterDial};
