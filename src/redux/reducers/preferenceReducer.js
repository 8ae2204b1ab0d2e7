import {storedPreferences} from '../../storage/preferenceStorage';
import {createStoredSlice} from './storedSlice';

const preferenceSlice = createStoredSlice({
  name: 'preferences',
  stored: storedPreferences,
  reducers: {
    changed: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectPreferences: state => state,
    selectIsStealth: state => state.isStealth,
  },
});

const {selectPreferences, selectIsStealth} = preferenceSlice.selectors;

export {preferenceSlice, selectPreferences, selectIsStealth};
