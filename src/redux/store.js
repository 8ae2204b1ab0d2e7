import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {createApi} from '../api/api';
import {createAccountStorage} from '../storage/accountStorage';
import {leaveRefusedSession} from './actions/sessionActions';
import {rootReducer} from './reducers/rootReducer';

// Thunks get the services, our server's `api`, and the signed-in `account`.
const createStore = services => {
  const {keystore, openKeyValue, crypto, clock, server, log} = services;
  const account = createAccountStorage({
    keystore,
    openKeyValue,
    crypto,
    clock,
    log,
  });
  const api = createApi({server, keystore, crypto, clock}, error =>
    store.dispatch(leaveRefusedSession(error)),
  );
  const listeners = createListenerMiddleware({
    onError: error => log.error('Unexpected error', error),
  });

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefault =>
      getDefault({
        thunk: {extraArgument: {...services, api, account}},
        // Both walk the whole state at each action, thousands of events included.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  return store;
};

export {createStore};
