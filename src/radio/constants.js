import {MINUTE, SECOND} from '@earshot/contract/time';

// Every time-out and expiry is checked against timestamps at this pace.
const TICK = SECOND;

const IDS = {
  // An iPhone's advert may be cut to 8 bytes of local name.
  length: 8,
  lifetime: 15 * MINUTE,
  // Told to matches, so that a card stays on Radar through a change of id.
  toldAhead: 3,
};

const SCAN = {
  // Android ignores the sixth start in 30 s.
  startGap: 7 * SECOND,
  // Android weakens a scan after 10 minutes.
  restartAfter: 5 * MINUTE,
  // Only a new scan learns that Android's Location was switched off, or makes
  // a backgrounded iPhone report its peers again.
  restartAfterSilence: 30 * SECOND,
  // A scan that is going to fail does so at once.
  provenAfter: SECOND,
};

const ADVERT_RETRY = 15 * SECOND;

const RANGE = {
  lostAfter: 2 * MINUTE,
  // An address heard longer ago has probably rotated or left, and a dial to it
  // would hang until its time-out.
  diallableFor: 5 * SECOND,
  // Ten times a room of 500. Further ids are ignored until some lapse.
  maxSightings: 5000,
};

const ANCHORS = {
  heardFor: 15 * MINUTE,
  // How often the organiser console's "Heard just now" is brought up to date.
  reportEvery: 5 * SECOND,
  // Ten times a hall full of other people's beacons.
  maxBeacons: 2000,
};

const DIAL = {
  // Android holds about 7 links. The rest are left for pressing dials and for
  // phones that dial us.
  maxLinks: 4,
  // All but 2 in 1,000 real connections are made sooner.
  timeout: 7 * SECOND,
  // Constant dialling can wedge Android's Bluetooth until a reboot.
  retry: {first: SECOND, longest: MINUTE},
  // How long a phone leaves a dial to the peer whose turn it is.
  stepInAfter: 5 * SECOND,
  // How often a phone that no one can dial polls its matches.
  pollEvery: 45 * SECOND,
  // It keeps this many of those links open. Their ending wakes a backgrounded iPhone.
  pollsKeptOpen: 2,
};

const LINK = {
  // More than a phone's chip holds. Further centrals get no answer.
  maxOpen: 12,
  // Fits a message of 1,000 four-byte characters.
  maxFrameBytes: 4608,
  // The protocol never runs more than a few frames ahead, in either direction.
  maxWaitingFrames: 16,
  // A chat that has been quiet this long can give up its slot.
  yieldAfter: 2 * SECOND,
};

// How long each stage of a link may stay silent, and how long it may last.
const TIMEOUTS = {
  handshake: {silence: 5 * SECOND, total: 5 * SECOND},
  meeting: {silence: 5 * SECOND, total: 40 * SECOND},
  acknowledgement: {silence: 5 * SECOND, total: MINUTE},
  chat: {silence: MINUTE, total: 2 * MINUTE},
  lastFrame: {silence: SECOND, total: 3 * SECOND},
};

const CARD = {
  // Fits the longest name, headline and tags in four-byte characters.
  paddedBytes: 1280,
  eventSlots: 3,
};

const MAX_REFERRALS = 16;

export {
  ADVERT_RETRY,
  ANCHORS,
  CARD,
  DIAL,
  IDS,
  LINK,
  MAX_REFERRALS,
  RANGE,
  SCAN,
  TICK,
  TIMEOUTS,
};
