import {createCandidateFinder} from './dialling/candidates';
import {createDialler} from './dialling/dialler';
import {createReachability} from './dialling/reachability';
import {createAdvertiser} from './discovery/advertiser';
import {createConnectionPool} from './link/connectionPool';
import {createPeripheralListeners} from './link/peripheralListeners';
import {createCardExchange} from './protocol/cardExchange';
import {createDelivery} from './protocol/delivery';
import {createDwellGate} from './protocol/dwellGate';
import {createHello} from './protocol/hello';
import {createReferralSwap} from './protocol/referrals';
import {createSessionRunner} from './protocol/session';

// Wires up the half of the radio that talks: the dialler and the peripheral
// open links, the pool holds them, and each runs the steps of a session.
const createConnections = ({
  central,
  peripheral,
  clock,
  wallClock,
  crypto,
  log,
  identity,
  matches,
  ownIds,
  presence,
  sightings,
  heardNow,
  chooseDial,
  ownCard,
  ownContact,
  isIos,
  isIosBackground,
  isOnAir,
  onBluetoothEvent,
  onPairCounted,
  onError,
}) => {
  const reachability = createReachability({
    clock,
    cannotAdvertise: () => advertiser.hasFailed(),
  });
  const pool = createConnectionPool({
    clock,
    onSessionEnded: () => dialler.dialNext(),
  });
  const delivery = createDelivery({
    wallClock,
    crypto,
    identity,
    matches,
    ownIds,
    presence,
    reachability,
    ownContact,
  });
  const runSession = createSessionRunner({
    clock,
    crypto,
    log,
    identity,
    matches,
    sightings,
    hello: createHello({
      matches,
      ownIds,
      pool,
      sightings,
      heardNow,
      ownCard,
      isIos,
    }),
    dwellGate: createDwellGate({clock, isIosBackground}),
    exchangeCards: createCardExchange({
      crypto,
      identity,
      matches,
      presence,
      sightings,
      ownCard,
      swapReferrals: createReferralSwap({clock, sightings, heardNow, isIos}),
      onPairCounted,
    }),
    delivery,
    onError,
  });
  const startSession = (pipe, origin) => pool.start(pipe, origin, runSession);

  const advertiser = createAdvertiser({
    peripheral,
    clock,
    log,
    listeners: createPeripheralListeners({
      peripheral,
      canAccept: () => isOnAir() && !pool.isFull(),
      startSession,
      onBluetoothEvent,
    }),
  });
  const dialler = createDialler({
    central,
    clock,
    log,
    ownIds,
    pool,
    sightings,
    heardNow,
    findCandidates: createCandidateFinder({
      clock,
      wallClock,
      matches,
      ownIds,
      pool,
      presence,
      reachability,
      sightings,
      ownCard,
      isIos,
      isIosBackground,
    }),
    chooseDial,
    startSession,
    isOnAir,
    isOwnIdOnAir: () => !isIosBackground() && !advertiser.hasFailed(),
    onBluetoothEvent,
  });

  return {advertiser, delivery, dialler, pool};
};

export {createConnections};
