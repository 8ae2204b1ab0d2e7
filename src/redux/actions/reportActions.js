import {limits} from '@earshot/contract/limits';
import {readMessages} from '../../storage/messageStorage';
import {
  selectIsOnline,
  toastShownOnNextScreen,
} from '../reducers/deviceReducer';
import {blockPeer} from './matchActions';
import {queueReport} from './uploadActions';

const readReportableMessages =
  ({peerKey}) =>
  async (dispatch, getState, {account}) => {
    const to = account.matches().get(peerKey)?.messageCount ?? 0;
    const from = Math.max(0, to - limits.reportedMessages);
    const messages = await readMessages(account.records(), peerKey, {from, to});
    return messages.map(({fromSelf, body}) => ({fromSelf, body}));
  };

const sendReport =
  (report, {alsoBlocks = false} = {}) =>
  async (dispatch, getState) => {
    // First, so that the block holds even if the report cannot be stored.
    if (alsoBlocks) {
      await dispatch(blockPeer(report.peerKey));
    }
    await dispatch(queueReport(report));
    const when = selectIsOnline(getState())
      ? 'is on its way'
      : 'will go when you are online';
    dispatch(toastShownOnNextScreen(`Thank you. Your report ${when}.`));
  };

export {readReportableMessages, sendReport};
