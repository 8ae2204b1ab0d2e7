import {contactLeakIn, syncedProfileSchema} from '@earshot/contract/profile';
import {hasContactDetails, isOwedOurDetails} from '../../chat/contacts';
import {activeTags} from '../../matching/tags';
import {UserFacingError} from '../../utils/userFacingError';
import {selectTags} from '../reducers/intentReducer';
import {selectConnections} from '../reducers/matchReducer';
import {
  profileSlice,
  selectProfile,
  selectUnsyncedProfile,
} from '../reducers/profileReducer';
import {offerContact} from './matchActions';
import {save} from './storageActions';
import {keepSynced} from './watchActions';

const {edited, synced, becameOrganiser} = profileSlice.actions;

const checkAgainstTags = ({contactPhone}, tags) => {
  if (tags.some(({label}) => contactLeakIn(label, contactPhone))) {
    throw new UserFacingError(
      'One of your tags holds this number. Take that tag off first.',
      {field: 'contactPhone'},
    );
  }
};

// Or this phone would get the other's contact and give none.
const checkAgainstOffers = (fields, matches) => {
  const promised = matches.find(isOwedOurDetails);
  if (promised && !hasContactDetails(fields)) {
    throw new UserFacingError(
      `You have offered your contact to ${promised.peerName}. Keep an e-mail or a phone number, or remove them first.`,
      {field: 'contactEmail'},
    );
  }
};

const saveProfile =
  fields =>
  async (dispatch, getState, {clock}) => {
    checkAgainstTags(fields, activeTags(selectTags(getState()), clock.now()));
    checkAgainstOffers(fields, selectConnections(getState()));
    // An edit is later than what it replaces, even on a phone whose clock is slow.
    const before = selectProfile(getState());
    const time = Math.max(
      clock.now(),
      before ? Date.parse(before.updatedAt) + 1 : 0,
    );
    await dispatch(
      save(
        profileSlice,
        edited({...fields, updatedAt: new Date(time).toISOString()}),
      ),
    );
  };

const saveProfileAndOfferContact = (fields, peerKey) => async dispatch => {
  if (!hasContactDetails(fields)) {
    throw new UserFacingError('Enter an e-mail address or a phone number.', {
      field: 'contactEmail',
    });
  }
  await dispatch(saveProfile(fields));
  await dispatch(offerContact(peerKey));
};

const adoptServerProfile = (answer, askedWith) => async dispatch => {
  const {data: fields} = syncedProfileSchema.safeParse(answer);
  if (fields) {
    await dispatch(
      save(profileSlice, synced({askedWith, fields, role: answer.role})),
    );
  }
};

// The server answers with whichever profile was written last.
const syncProfile =
  () =>
  async (dispatch, getState, {api}) => {
    const askedWith = selectProfile(getState());
    const unsynced = selectUnsyncedProfile(getState());
    const winner = await (unsynced
      ? api.putProfile(unsynced)
      : api.getProfile());
    await dispatch(adoptServerProfile(winner, askedWith));
  };

const startProfileSync = () => keepSynced(syncProfile(), selectUnsyncedProfile);

const becomeOrganiser =
  () =>
  async (dispatch, getState, {api}) => {
    await api.becomeOrganiser();
    await dispatch(save(profileSlice, becameOrganiser()));
  };

export {
  adoptServerProfile,
  becomeOrganiser,
  saveProfile,
  saveProfileAndOfferContact,
  startProfileSync,
  syncProfile,
};
