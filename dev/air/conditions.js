import {MINUTE, SECOND} from '@earshot/contract/time';

// What the simulated air assumes. docs/performance.md says where each comes from.
const conditions = {
  // A room is round, and small enough that everyone in it is in range.
  roomRadiusMetres: 10,
  rssiAtOneMetre: -55,
  noiseDb: 10,
  quietestRssi: -100,
  // How often iOS reports 127 in place of a reading.
  missingRssi: 0.01,

  advertsPerSecond: 4.5,
  advertSeconds: 0.000376,
  // Lost even when no other advert collides with it.
  advertLoss: 0.1,
  // The share of the time for which an Android scan listens.
  scanDuty: {
    lowLatency: {onScreen: 1, offScreen: 1},
    balanced: {onScreen: 0.25, offScreen: 0.25},
    lowPower: {onScreen: 0.1, offScreen: 0.05},
  },
  androidScanStarts: {max: 5, within: 30 * SECOND},
  androidScanLife: 10 * MINUTE,
  // For this many phones, one other app's advert has our overflow bit.
  phonesPerOtherApp: 10,

  dialFailure: 0.1,
  // The Herald Project's figures, from 34,394 connections between real phones.
  connectTimes: [
    {share: 0.58, from: 0, to: SECOND},
    {share: 0.31, from: SECOND, to: 2 * SECOND},
    {share: 0.07, from: 2 * SECOND, to: 3 * SECOND},
    {share: 0.04, from: 3 * SECOND, to: 6 * SECOND},
  ],
  // The MTU, the services, the characteristics and the subscription.
  setUpTime: SECOND,
  mtus: [
    {share: 0.1, mtu: 23},
    {share: 0.4, mtu: 185},
    {share: 0.5, mtu: 517},
  ],
  // One value crosses per connection interval, and a write waits for its answer.
  packetTime: 30,
  // How long a broken link takes to be noticed.
  supervisionTimeout: 4 * SECOND,
  maxLinks: 7,

  // How long a Bluetooth event keeps an app running off screen.
  wakeTime: {android: SECOND / 2, ios: 8 * SECOND},
  // An inexact alarm is never set nearer than 5 s, and can be 75% late.
  androidAlarm: {leastDelay: 5 * SECOND, stretch: 1.75},
  iosBackgroundTaskLimit: 30 * SECOND,
  iosBackgroundScanDelay: {from: 2 * SECOND, to: 10 * SECOND},
  iosAddressLife: 15 * MINUTE,
  iosRelaunchTime: 2 * SECOND,

  clocksDifferBy: MINUTE,
};

export {conditions};
