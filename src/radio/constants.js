import {MINUTE, SECOND} from '@earshot/contract/time';

// Every time-out and expiry is checked against timestamps at this pace.
const TICK = SECOND;

const WAKE_LOCK = {
  // It runs out by itself if our JavaScript stops.
  duration: 30 * SECOND,
  // Sooner than iOS suspends an app that Bluetooth has woken.
  renewEvery: 5 * SECOND,
  // An Android phone that hears no one must still change its id and restart its scan.
  alarmAfter: MINUTE,
};

const IDS = {
  lifetime: 15 * MINUTE,
  // How many of our next ids a peer is told, and how few may be left before it
  // is told more. With these a card stays on Radar through a change of id.
  forMatches: {ahead: 3, fewestLeft: 1},
  // A whole day on air, so that two who have chatted know each other tomorrow.
  forChats: {ahead: 96, fewestLeft: 80},
};

const SCAN = {
  // Android ignores the sixth start in 30 s, and each of ours counts as two.
  starts: {max: 2, within: 31 * SECOND},
  retryAfter: 7 * SECOND,
  // How long a new card gets the fastest scan in a crowd, to meet the dwell rule.
  fastInCrowdFor: MINUTE,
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
  // An address heard longer ago has probably changed or left. In a room of 500,
  // a phone in a pocket hears each of the others only every 7 s or so.
  heardFor: 15 * SECOND,
  addressLifetime: 15 * MINUTE,
  // With more phones than this, the radio saves power on scans and dials.
  crowdSize: 60,
  // Ten times a room of 500. Further addresses are ignored until some lapse.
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
  // For addresses that may well be dead. 96 in 100 connections are made sooner.
  shortTimeout: 4 * SECOND,
  // A dial fails at once while the chip is full. Without a gap, one such moment
  // would fail every candidate in the room.
  shortestGap: SECOND / 4,
  // Constant dialling can wedge Android's Bluetooth until a reboot.
  retry: {first: SECOND, longest: MINUTE},
  // How long a phone leaves a dial to the peer whose turn it is.
  stepInAfter: 5 * SECOND,
  // Phones first heard within this time of each other are dialled in random order.
  orderJitter: MINUTE,
  // How often we dial a match that cannot hear us, so that it can reach us.
  pollEvery: MINUTE,
  // Time enough to try a hundred phones. After it a search goes at PACE.
  quickSearchFor: 5 * MINUTE,
  // One reading below this, in dBm, leaves little hope of meeting the dwell rule.
  faintestGuess: -90,
  // Nor do this many links that ended in "not yet".
  maxDwellRefusals: 3,
};

// Dials to strangers whom no one has referred, in a crowd. Each change of ids
// makes the whole room look new, so without a limit they would never end.
const PACE = {
  // After going on air, or a change of card. An iPhone has to try every other
  // iPhone, of which a room of 500 has 250.
  bursts: {stranger: 30, unnamedIphone: 300, probablyFar: 0},
  every: 30 * SECOND,
};

// Following a locked iPhone from one address to the next.
const FOLLOW = {
  longestGap: 30 * SECOND,
  giveUpAfter: 2 * MINUTE,
  // A live address stays unheard for this many readings of another less than
  // one time in a hundred, however crowded the air.
  readings: 7,
  // With no tags on, a wrong guess would show our key to a stranger for nothing.
  maxGuessesWithoutTags: 3,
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
  // A card is padded to whole blocks. Nearly every card fits one.
  blockBytes: 512,
  eventSlots: 3,
};

// Most people have fewer matches than this in a room of 500.
const MAX_REFERRALS = 64;

export {
  ADVERT_RETRY,
  ANCHORS,
  CARD,
  DIAL,
  FOLLOW,
  IDS,
  LINK,
  MAX_REFERRALS,
  PACE,
  RANGE,
  SCAN,
  TICK,
  TIMEOUTS,
  WAKE_LOCK,
};
