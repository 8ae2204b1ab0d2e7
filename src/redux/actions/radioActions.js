import {createSelector} from '@reduxjs/toolkit';
import {chooseDial} from '../../radio/dialling/dialPolicy';
import {openRadio} from '../../radio/radio';
import {
  selectIsOnScreen,
  selectMayStartRadio,
  selectMayUseBluetooth,
} from '../reducers/deviceReducer';
import {selectKnownEvents} from '../reducers/eventReducer';
import {selectTags} from '../reducers/intentReducer';
import {matchSlice} from '../reducers/matchReducer';
import {selectIsOwnAnchor} from '../reducers/organiserReducer';
import {
  selectIsStealth,
  selectPreferences,
} from '../reducers/preferenceReducer';
import {selectProfile} from '../reducers/profileReducer';
import {radioSlice, selectNeedsBackground} from '../reducers/radioReducer';
import {showError} from './errorActions';
import {setStealth} from './preferenceActions';
import {queueReceipt} from './uploadActions';
import {watch} from './watchActions';

// The one place where the radio and the store meet.

// Not before the Permissions screen has said what goes on air.
const selectIsPermitted = state =>
  selectMayUseBluetooth(state) &&
  selectMayStartRadio(state) &&
  selectPreferences(state).wasAskedForBluetooth;

const selectRadioSettings = createSelector(
  [
    selectIsPermitted,
    selectIsStealth,
    selectIsOnScreen,
    selectProfile,
    selectTags,
    selectKnownEvents,
  ],
  (isPermitted, isStealth, isOnScreen, profile, tags, knownEvents) => ({
    isPermitted,
    isStealth,
    isOnScreen,
    profile,
    tags,
    knownEvents,
  }),
);

const createListener = (dispatch, getState, clock) => {
  const failed = error => dispatch(showError(error));
  return {
    failed,
    statusChanged: status => dispatch(radioSlice.actions.statusChanged(status)),
    roomChanged: room => dispatch(radioSlice.actions.roomChanged(room)),
    rangeChanged: peerKeys =>
      dispatch(matchSlice.actions.rangeChanged(peerKeys)),
    pairCounted: receipt => dispatch(queueReceipt(receipt)),

    beaconHeard: beacon => {
      if (selectIsOwnAnchor(getState(), beacon)) {
        dispatch(radioSlice.actions.anchorHeard({...beacon, at: clock.now()}));
      }
    },
  };
};

const startRadio = () => async (dispatch, getState, services) => {
  const {account, clock, foregroundService} = services;
  const listener = createListener(dispatch, getState, clock);
  const radio = await openRadio({
    services,
    records: account.records(),
    identity: account.identity(),
    matches: account.matches(),
    listener,
    chooseDial,
  });
  account.onClose(
    radio.close,
    foregroundService.stop,
    foregroundService.watchStealthPresses(() =>
      dispatch(setStealth(true)).catch(listener.failed),
    ),
  );

  dispatch(
    watch(
      selectRadioSettings,
      settings => settings.profile && radio.configure(settings),
    ),
  );
  dispatch(
    watch(selectNeedsBackground, isNeeded =>
      isNeeded ? foregroundService.start() : foregroundService.stop(),
    ),
  );
};

export {startRadio};
