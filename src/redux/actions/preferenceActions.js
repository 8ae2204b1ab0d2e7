import {preferenceSlice} from '../reducers/preferenceReducer';
import {askFor} from './deviceActions';
import {applyThenSave, save} from './storageActions';

const {changed} = preferenceSlice.actions;

const savePreferences = changes => save(preferenceSlice, changed(changes));

const setStealth = isStealth =>
  applyThenSave(preferenceSlice, changed({isStealth}));

const askForBluetooth = () => async dispatch => {
  await dispatch(askFor('bluetooth'));
  await dispatch(savePreferences({wasAskedForBluetooth: true}));
};

// Resolves to whether the phone allows them.
const turnOnNotifications = () => async dispatch => {
  await dispatch(
    savePreferences({wantsNotifications: true, wasAskedForNotifications: true}),
  );
  return dispatch(askFor('notifications'));
};

export {askForBluetooth, savePreferences, setStealth, turnOnNotifications};
