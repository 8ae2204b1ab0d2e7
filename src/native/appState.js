import {useSyncExternalStore} from 'react';
import {AppState, Platform} from 'react-native';
import {changesOnly} from './changesOnly';

const reporters = new Set();
let openPrompts = 0;

// Under a system prompt iOS says 'inactive', but Android says 'background'.
const isOnScreen = () =>
  AppState.currentState !== 'background' ||
  (Platform.OS === 'android' && openPrompts > 0);

// Wraps a call that puts a system prompt over the app.
const duringSystemPrompt = async prompt => {
  openPrompts += 1;
  try {
    return await prompt();
  } finally {
    openPrompts -= 1;
    reporters.forEach(report => report());
  }
};

const watchChanges = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

// On screen, with neither a prompt nor the app switcher over it.
const isInFront = () => AppState.currentState === 'active';

const useIsInFront = () => useSyncExternalStore(watchChanges, isInFront);

const whenInFront = () =>
  new Promise(resolve => {
    const check = () => {
      if (isInFront()) {
        stopWatching();
        resolve();
      }
    };
    const stopWatching = watchChanges(check);
    check();
  });

const appState = {
  watch: listener => {
    const reportChange = changesOnly(listener);
    const report = () => reportChange(isOnScreen());
    const stopWatching = watchChanges(report);
    reporters.add(report);
    report();
    return () => {
      stopWatching();
      reporters.delete(report);
    };
  },
};

export {appState, duringSystemPrompt, isInFront, useIsInFront, whenInFront};
