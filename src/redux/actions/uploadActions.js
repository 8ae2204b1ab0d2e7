import {hasStatus} from '../../api/apiErrors';
import {newUuid} from '../../crypto/keys';
import {UserFacingError} from '../../utils/userFacingError';
import {selectUploads, uploadSlice} from '../reducers/uploadReducer';
import {save} from './storageActions';
import {keepSynced} from './watchActions';

const MAX_WAITING_REPORTS = 10;

const {queued, sent} = uploadSlice.actions;

const queueReceipt = item =>
  save(uploadSlice, queued({queue: 'receipts', item}));

const queueReport =
  report =>
  async (dispatch, getState, {crypto}) => {
    if (selectUploads(getState(), 'reports').length >= MAX_WAITING_REPORTS) {
      throw new UserFacingError(
        `${MAX_WAITING_REPORTS} reports are already waiting. Go online to send them first.`,
      );
    }
    const item = {...report, id: newUuid(crypto)};
    await dispatch(save(uploadSlice, queued({queue: 'reports', item})));
  };

const keepUploading = (queue, send) => {
  const selectNext = state => selectUploads(state, queue)[0];
  const upload = async (dispatch, getState, {log}) => {
    while (selectNext(getState())) {
      try {
        await send(selectNext(getState()));
      } catch (error) {
        if (!hasStatus(error, 400, 404)) {
          throw error;
        }
        // The server will never take it, as with a count for a deleted event.
        log.error('An upload was dropped', error);
      }
      await dispatch(save(uploadSlice, sent(queue)));
    }
  };
  return keepSynced(queue, upload, selectNext);
};

const startUploads =
  () =>
  (dispatch, getState, {api}) => {
    dispatch(keepUploading('receipts', api.countMatch));
    dispatch(keepUploading('reports', api.sendReport));
  };

export {queueReceipt, queueReport, startUploads};
