import {PROFILE_FIELDS} from '@earshot/contract/profile';
import {original} from '@reduxjs/toolkit';
import {isEqual} from 'es-toolkit/predicate';
import {storedProfile} from '../../storage/profileStorage';
import {createStoredSlice} from './storedSlice';

const EMPTY_PROFILE = {
  displayName: '',
  headline: '',
  interests: [],
  contactEmail: null,
  contactPhone: null,
  updatedAt: new Date(0).toISOString(),
};

const profileSlice = createStoredSlice({
  name: 'profile',
  stored: storedProfile,
  reducers: {
    // Only a changed field counts as edited, so that the others cannot undo
    // another phone's change.
    edited: (state, {payload: {fields, time}}) => {
      state.fields ??= {...EMPTY_PROFILE};
      for (const name of PROFILE_FIELDS) {
        if (!isEqual(state.fields[name], fields[name])) {
          state.fields[name] = fields[name];
          state.editTimes = {...state.editTimes, [name]: time};
        }
      }
    },
    synced: (state, {payload: {askedWith, fields, role}}) => {
      state.role = role;
      // The answer is out of date if the profile changed while we waited for it.
      if (original(state).fields === askedWith) {
        state.fields = fields;
        state.editTimes = null;
      }
    },
    becameOrganiser: state => ({...state, role: 'organiser'}),
    loginEmailLoaded: (state, {payload: loginEmail}) => ({
      ...state,
      loginEmail,
    }),
  },
  selectors: {
    selectProfile: state => state.fields,
    selectUnsyncedProfile: state => state.editTimes && state.fields,
    selectProfileEditTimes: state => state.editTimes,
    selectIsOrganiser: state => state.role === 'organiser',
    selectLoginEmail: state => state.loginEmail,
  },
});

const {
  selectProfile,
  selectUnsyncedProfile,
  selectProfileEditTimes,
  selectIsOrganiser,
  selectLoginEmail,
} = profileSlice.selectors;

export {
  EMPTY_PROFILE,
  profileSlice,
  selectProfile,
  selectUnsyncedProfile,
  selectProfileEditTimes,
  selectIsOrganiser,
  selectLoginEmail,
};
