import {contactLeakIn, syncedProfileSchema} from '@earshot/contract/profile';
import {hasContactDetails, isOwedOurDetails} from '../../chat/contacts';
import {activeTags} from '../../matching/tags';
import {UserFacingError} from '../../utils/userFacingError';
import {selectTags} from '../reducers/intentReducer';
import {selectConnections} from '../reducers/matchReducer';
import {
  profileSlice,
  selectLoginEmail,
  selectProfile,
  selectProfileEditTimes,
  selectUnsyncedProfile,
} from '../reducers/profileReducer';
import {offerContact} from './matchActions';
import {save, saveIfChanged} from './storageActions';
import {keepSynced} from './watchActions';

const {edited, synced, becameOrganiser, loginEmailLoaded} =
  profileSlice.actions;

const checkAgainstTags = ({contactPhone}, tags) => {
  if (tags.some(({label}) => contactLeakIn(label, contactPhone))) {
    throw new UserFacingError(
      'One of your tags holds this number. Take that tag off first.',
      {field: 'contactPhone'},
    );
  }
};

// An offer is a promise. With no details left, this phone would get the other
// person's and give none.
const checkAgainstOffers = (fields, matches) => {
  const promised = matches.find(isOwedOurDetails);
  if (promised && !hasContactDetails(fields)) {
    throw new UserFacingError(
      `You have offered your contact to ${promised.peerName}. Keep an e-mail or a phone number, or remove them first.`,
    );
  }
};

const saveProfile =
  fields =>
  async (dispatch, getState, {clock}) => {
    checkAgainstTags(fields, activeTags(selectTags(getState()), clock.now()));
    checkAgainstOffers(fields, selectConnections(getState()));
    await dispatch(save(profileSlice, edited({fields, time: clock.now()})));
  };

const saveProfileAndOfferContact = (fields, peerKey) => async dispatch => {
  if (!hasContactDetails(fields)) {
    throw new UserFacingError('Enter an e-mail address or a phone number.');
  }
  await dispatch(saveProfile(fields));
  await dispatch(offerContact(peerKey));
};

const adoptServerProfile =
  (answer, askedWith = null) =>
  async dispatch => {
    const {data: fields} = syncedProfileSchema.safeParse(answer);
    if (fields) {
      await dispatch(
        saveIfChanged(
          profileSlice,
          synced({askedWith, fields, role: answer.role}),
        ),
      );
    }
  };

const agesOf = (editTimes, now) =>
  Object.fromEntries(
    Object.entries(editTimes).map(([name, time]) => [
      name,
      Math.max(0, Math.round(now - time)),
    ]),
  );

// A server that was restored from a backup gets the later profile back from us.
const fetchLatestProfile = async (api, ours) => {
  const theirs = await api.getProfile();
  const isServerBehind = ours && (!theirs || theirs.updatedAt < ours.updatedAt);
  return isServerBehind ? api.putProfile(ours) : theirs;
};

// The server answers with the last edit of each field, from whichever phone.
const syncProfile =
  () =>
  async (dispatch, getState, {api, clock}) => {
    const profile = selectProfile(getState());
    const editTimes = selectProfileEditTimes(getState());
    const latest = await fetchLatestProfile(api, profile);
    const answer = editTimes
      ? await api.putProfile({
          ...profile,
          editAges: agesOf(editTimes, clock.now()),
        })
      : latest;
    await dispatch(adoptServerProfile(answer, profile));
  };

// For a form that is opening. It works on the stored profile if this fails.
const refreshProfile =
  () =>
  (dispatch, getState, {log}) =>
    dispatch(syncProfile()).catch(error =>
      log.error('The profile was not refreshed', error),
    );

const loadLoginEmail =
  () =>
  async (dispatch, getState, {api}) => {
    if (!selectLoginEmail(getState())) {
      const {email} = await api.getAccount();
      await dispatch(save(profileSlice, loginEmailLoaded(email)));
    }
  };

const startProfileSync = () => dispatch => {
  dispatch(keepSynced('profile', syncProfile(), selectUnsyncedProfile));
  dispatch(keepSynced('account', loadLoginEmail()));
};

const becomeOrganiser =
  () =>
  async (dispatch, getState, {api}) => {
    await api.becomeOrganiser();
    await dispatch(save(profileSlice, becameOrganiser()));
  };

export {
  adoptServerProfile,
  becomeOrganiser,
  refreshProfile,
  saveProfile,
  saveProfileAndOfferContact,
  startProfileSync,
};
