import {JOIN_PATH, eventCodeSchema} from '@earshot/contract/event';
import {nullOn} from '../../api/apiErrors';
import {
  eventLinkSlice,
  selectEventLink,
  selectWaitingCode,
} from '../reducers/eventLinkReducer';
import {unlockedEventSlice} from '../reducers/eventReducer';
import {attempt, explainError} from './errorActions';
import {save} from './storageActions';

// Keeps the code through a restart, such as in the middle of signing up.
const KEYSTORE_ITEM = 'eventLink';

const {opened, lookedUp, closed} = eventLinkSlice.actions;

// A link that was written with no scheme often becomes an http one.
const withoutScheme = url => url.toLowerCase().replace(/^https?:/, '');

const openLink =
  url =>
  async (dispatch, getState, {keystore, server}) => {
    // React Native's URL class is only a partial one.
    const [address, fragment = ''] = url.split('#');
    const page = address.split('?')[0].replace(/\/$/, '');
    if (withoutScheme(page) !== withoutScheme(server.url + JOIN_PATH)) {
      return;
    }
    const {data: code = null} = eventCodeSchema.safeParse(
      `#${fragment.replace(/%20/g, '')}`,
    );
    dispatch(opened(code));
    if (code) {
      await keystore.write(KEYSTORE_ITEM, code);
    }
  };

const watchEventLinks =
  () =>
  async (dispatch, getState, {keystore, links, log}) => {
    links.watch(url => dispatch(attempt(openLink(url))));
    const code = await keystore
      .read(KEYSTORE_ITEM)
      .catch(error => log.error('A saved event link could not be read', error));
    if (code && selectEventLink(getState()).status === 'none') {
      dispatch(opened(code));
    }
  };

const dismissEventLink =
  () =>
  async (dispatch, getState, {keystore}) => {
    dispatch(closed());
    await keystore.remove(KEYSTORE_ITEM);
  };

const acceptEventLink = () => async (dispatch, getState) => {
  const {event} = selectEventLink(getState());
  await dispatch(
    save(unlockedEventSlice, unlockedEventSlice.actions.unlocked(event)),
  );
  await dispatch(dismissEventLink());
};

// Finds the event, so that the question can name it. The server stores nothing
// about an unlock, and the phone stores nothing until the user agrees.
const lookUpEventLink =
  () =>
  async (dispatch, getState, {api}) => {
    const code = selectWaitingCode(getState());
    if (!code) {
      return;
    }
    const event = await api
      .unlockEvent(code)
      .catch(nullOn(404))
      .catch(error => {
        dispatch(lookedUp({code, error: dispatch(explainError(error))}));
        throw error;
      });
    dispatch(lookedUp({code, event, status: event ? 'found' : 'unknown'}));
  };

export {acceptEventLink, dismissEventLink, lookUpEventLink, watchEventLinks};
