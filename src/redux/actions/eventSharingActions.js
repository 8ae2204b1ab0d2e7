import {eventLink} from '@earshot/contract/event';
import {UserFacingError} from '../../utils/userFacingError';
import {organiserSlice, selectEventCode} from '../reducers/organiserReducer';
import {copyText, shareText} from './deviceActions';
import {checkEventCode} from './organiserActions';
import {save} from './storageActions';

const {codeShared} = organiserSlice.actions;

const linkForCode =
  code =>
  (dispatch, getState, {server}) =>
    eventLink(server.url, code);

// Runs the thunk `share` only once the server has said that the code works.
const withCheckedCode =
  ({eventId, code}, share) =>
  async (dispatch, getState) => {
    await dispatch(checkEventCode(eventId));
    if (selectEventCode(getState(), eventId) !== code) {
      throw new UserFacingError(
        'That code has been replaced, so nothing was shared.',
      );
    }
    const wasCancelled = (await dispatch(share)) === false;
    if (!wasCancelled) {
      await dispatch(save(organiserSlice, codeShared({eventId, code})));
    }
  };

const copyEventCode = invite => withCheckedCode(invite, copyText(invite.code));

const shareEventText = (invite, text) =>
  withCheckedCode(invite, shareText(text));

// `drawPng` resolves to the picture in base64.
const shareEventPicture = (invite, drawPng) =>
  withCheckedCode(invite, async (dispatch, getState, {sharing}) =>
    sharing.shareImage(await drawPng()),
  );

// Counts afresh, and shares `describe(matchCount)`.
const shareEventResult =
  (eventId, describe) =>
  async (dispatch, getState, {api}) =>
    dispatch(shareText(describe(await api.getMatchCount(eventId))));

export {
  copyEventCode,
  linkForCode,
  shareEventPicture,
  shareEventResult,
  shareEventText,
};
