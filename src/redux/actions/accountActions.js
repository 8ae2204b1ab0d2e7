import {UnreadableStoreError} from '../../storage/recordFormat';
import {selectHasPasscode} from '../reducers/deviceReducer';
import {selectPreferences} from '../reducers/preferenceReducer';
import {selectProfile} from '../reducers/profileReducer';
import {
  accountClosed,
  accountOpened,
  openingFailed,
} from '../reducers/sessionReducer';
import {startEventSync} from './eventActions';
import {watchTagExpiry} from './intentActions';
import {startAppLock} from './lockActions';
import {followMatches} from './matchActions';
import {startNotifications} from './notificationActions';
import {startPeerKeyRegistration} from './peerKeyActions';
import {adoptServerProfile, startProfileSync} from './profileActions';
import {startRadio} from './radioActions';
import {loadStoredSlices, reportDamage} from './storageActions';
import {startUploads} from './uploadActions';

// Opening and closing one account on this phone. Whatever is started here
// hands its own undoing to `account.onClose`.

const failToOpen =
  error =>
  async (dispatch, getState, {account, log}) => {
    log.error('Start-up failed', error);
    await account.close();
    dispatch(
      openingFailed(
        error instanceof UnreadableStoreError ? error.reason : 'unknown',
      ),
    );
  };

const openAccount =
  ({userId, hasJustSignedIn, serverProfile}) =>
  async (dispatch, getState, {account, log}) => {
    try {
      await account.open(userId, (name, error) =>
        dispatch(reportDamage(name, error)),
      );
      await dispatch(loadStoredSlices());
      if (!selectProfile(getState())) {
        await dispatch(adoptServerProfile(serverProfile));
      }
      dispatch(watchTagExpiry());
      dispatch(followMatches());
      await dispatch(startRadio());

      const {locksApp} = selectPreferences(getState());
      dispatch(
        accountOpened({
          isLocked: locksApp && !hasJustSignedIn,
          canOfferLock: selectHasPasscode(getState()),
        }),
      );
      dispatch(startAppLock());
      dispatch(startNotifications());
      dispatch(startProfileSync());
      dispatch(startEventSync());
      dispatch(startPeerKeyRegistration());
      dispatch(startUploads());
      log.info('The account opened');
    } catch (error) {
      await dispatch(failToOpen(error));
    }
  };

// The session goes last. If the wipe is cut short, the server's next refusal
// starts it again. A session that could not be ended is not shown as ended.
const closeAccount =
  ending =>
  async (dispatch, getState, {account, api, log}) => {
    log.info(`The account closed (${ending})`);
    try {
      await account.close();
      if (ending === 'deleted') {
        await account.wipe();
      }
      await api.session.end(ending);
      dispatch(accountClosed(ending));
    } catch (error) {
      await dispatch(failToOpen(error));
    }
  };

// Gives up what this phone can no longer read. Only the user asks for this.
const startAfresh =
  () =>
  async (dispatch, getState, {account, api}) => {
    const serverProfile = await api.getProfile();
    await account.replaceUnreadable();
    await dispatch(
      openAccount({
        userId: account.userId(),
        serverProfile,
        hasJustSignedIn: false,
      }),
    );
  };

export {closeAccount, failToOpen, openAccount, startAfresh};
