import {configureStore} from '@reduxjs/toolkit';
import {createApi} from '../api/api';
import {leaveRefusedSession} from './actions/accountActions';
import {rootReducer} from './reducers/rootReducer';

// Thunks get the services, our server's `api`, the store's `subscribe` and,
// while someone is signed in, their `account`.
const createStore = services => {
  const extraArgument = {
    ...services,
    api: createApi(services, code => store.dispatch(leaveRefusedSession(code))),
    subscribe: listener => store.subscribe(listener),
    account: null,
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefault =>
      getDefault({
        thunk: {extraArgument},
        // Both walk the whole state at each action, thousands of events included.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
};

export {createStore};
