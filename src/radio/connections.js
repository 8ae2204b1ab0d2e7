import {createCandidateFinder} from './dialling/candidates';
import {createDialler} from './dialling/dialler';
import {createAdvertiser} from './discovery/advertiser';
import {createConnectionPool} from './link/connectionPool';
import {createPeripheralListeners} from './link/peripheralListeners';
import {createCardExchange} from './protocol/cardExchange';
import {createDelivery} from './protocol/delivery';
import {createDwellGate} from './protocol/dwellGate';
import {createHello} from './protocol/hello';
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
  isOnAir,
  isIosBackground,
  onPairCounted,
  onError,
}) => {
  // No one can dial such a phone, so it has to do all the dialling.
  const isUndiscoverable = () => isIosBackground() || advertiser.hasFailed();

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
    ownContact,
    isUndiscoverable,
  });
  const runSession = createSessionRunner({
    clock,
    crypto,
    log,
    identity,
    matches,
    sightings,
    hello: createHello({matches, ownIds, pool, presence, sightings, ownCard}),
    dwellGate: createDwellGate({clock, isIosBackground}),
    exchangeCards: createCardExchange({
      clock,
      crypto,
      identity,
      matches,
      presence,
      sightings,
      heardNow,
      ownCard,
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
    }),
  });
  const dialler = createDialler({
    central,
    clock,
    log,
    ownIds,
    pool,
    sightings,
    findCandidates: createCandidateFinder({
      clock,
      matches,
      ownIds,
      pool,
      presence,
      heardNow,
      ownCard,
      isIosBackground,
      isUndiscoverable,
    }),
    chooseDial,
    startSession,
    isOnAir,
    isUndiscoverable,
  });

  return {advertiser, delivery, dialler, pool};
};

export {createConnections};
