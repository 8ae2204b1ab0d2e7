import {MINUTE, SECOND} from '@earshot/contract/time';

// What the simulated air assumes. docs/performance.md says where each comes from.
const conditions = {
  // Everyone stands somewhere in one round room, and so in range of everyone.
  roomRadiusMetres: 10,
  rssiAtOneMetre: -55,
  noiseDb: 10,
  quietestRssi: -100,
  advertLoss: 0.1,
  // How often iOS reports 127 in place of a reading.
  missingRssi: 0.01,

  dialFailure: 0.1,
  // The Herald Project's figures, from 34,394 connections between real phones.
  connectTimes: [
    {share: 0.58, from: 0, to: SECOND},
    {share: 0.31, from: SECOND, to: 2 * SECOND},
    {share: 0.07, from: 2 * SECOND, to: 3 * SECOND},
    {share: 0.04, from: 3 * SECOND, to: 6 * SECOND},
  ],
  mtus: [23, 185, 517],
  // One value crosses per connection interval, and a write waits for its answer.
  packetTime: 30,
  // The MTU, the services, the characteristics and the subscription.
  setUpRoundTrips: 4,
  // How long a broken link takes to be noticed.
  supervisionTimeout: 4 * SECOND,
  maxLinks: 7,

  androidScanStarts: {max: 5, within: 30 * SECOND},
  androidScanLife: 10 * MINUTE,
  // How long a Bluetooth event keeps a backgrounded iPhone running.
  iosWakeTime: 10 * SECOND,
};

export {conditions};
