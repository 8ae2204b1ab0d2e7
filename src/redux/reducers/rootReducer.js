import {combineSlices} from '@reduxjs/toolkit';
import {assistantSlice} from './assistantReducer';
import {conversationSlice} from './conversationReducer';
import {deviceSlice} from './deviceReducer';
import {eventLinkSlice} from './eventLinkReducer';
import {publicEventSlice, unlockedEventSlice} from './eventReducer';
import {intentSlice} from './intentReducer';
import {matchSlice} from './matchReducer';
import {notificationSlice} from './notificationReducer';
import {organiserSlice} from './organiserReducer';
import {preferenceSlice} from './preferenceReducer';
import {profileSlice} from './profileReducer';
import {radioSlice} from './radioReducer';
import {accountClosed, sessionSlice} from './sessionReducer';
import {uploadSlice} from './uploadReducer';

const storedSlices = [
  assistantSlice,
  intentSlice,
  organiserSlice,
  preferenceSlice,
  profileSlice,
  publicEventSlice,
  unlockedEventSlice,
  uploadSlice,
];

const combined = combineSlices(
  conversationSlice,
  deviceSlice,
  eventLinkSlice,
  matchSlice,
  radioSlice,
  sessionSlice,
  notificationSlice,
  ...storedSlices,
);

// Nothing of one account is left for the next.
const rootReducer = (state, action) =>
  combined(
    accountClosed.match(action)
      ? {device: {...state.device, toast: null}, eventLink: state.eventLink}
      : state,
    action,
  );

export {rootReducer, storedSlices};
