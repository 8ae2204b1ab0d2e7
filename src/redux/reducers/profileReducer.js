import {storedProfile} from '../../storage/profileStorage';
import {createStoredSlice} from './storedSlice';

const profileSlice = createStoredSlice({
  name: 'profile',
  stored: storedProfile,
  reducers: {
    edited: (state, {payload: fields}) => ({...state, fields, isSynced: false}),
    synced: (state, {payload: {askedWith, fields, role}}) => {
      state.role = role;
      // An edit made while the server was answering has yet to go.
      if (state.fields?.updatedAt === askedWith?.updatedAt) {
        state.fields = fields;
        state.isSynced = true;
      }
    },
    becameOrganiser: state => ({...state, role: 'organiser'}),
  },
  selectors: {
    selectProfile: state => state.fields,
    selectUnsyncedProfile: state => (state.isSynced ? null : state.fields),
    selectIsOrganiser: state => state.role === 'organiser',
  },
});

const {selectProfile, selectUnsyncedProfile, selectIsOrganiser} =
  profileSlice.selectors;

export {profileSlice, selectProfile, selectUnsyncedProfile, selectIsOrganiser};
