import {contactLeakIn, syncedProfileSchema} from '@earshot/contract/profile';
import {hasContactDetails} from '../../matching/contacts';
import {Refusal} from '../../basics/refusal';
import {selectTags} from '../reducers/intentReducer';
import {
  profileSlice,
  selectProfile,
  selectUnsyncedProfile,
} from '../reducers/profileReducer';
import {offerContact} from './matchActions';
import {save} from './storageActions';

const {edited, synced, becameOrganiser} = profileSlice.actions;

const saveProfile =
  fields =>
  async (dispatch, getState, {clock}) => {
    if (
      selectTags(getState()).some(({label}) =>
        contactLeakIn(label, fields.contactPhone),
      )
    ) {
      throw new Refusal(
        'One of your tags holds this number. Take that tag off first.',
        'contactPhone',
      );
    }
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
    throw new Refusal(
      'Enter an e-mail address or a phone number.',
      'contactEmail',
    );
  }
  await dispatch(saveProfile(fields));
  await dispatch(offerContact(peerKey));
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
    const {data: fields} = syncedProfileSchema.safeParse(winner);
    if (fields) {
      await dispatch(
        save(profileSlice, synced({askedWith, fields, role: winner.role})),
      );
    }
  };

const becomeOrganiser =
  () =>
  async (dispatch, getState, {api}) => {
    await api.becomeOrganiser();
    await dispatch(save(profileSlice, becameOrganiser()));
  };

export {becomeOrganiser, saveProfile, saveProfileAndOfferContact, syncProfile};
