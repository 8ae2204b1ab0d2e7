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

const whenInFront = () =>
  new Promise(resolve => {
    const check = () => {
      if (AppState.currentState === 'active') {
        subscription.remove();
        resolve();
      }
    };
    const subscription = AppState.addEventListener('change', check);
    check();
  });

const appState = {
  watch: listener => {
    const reportChange = changesOnly(listener);
    const report = () => reportChange(isOnScreen());
    const subscription = AppState.addEventListener('change', report);
    reporters.add(report);
    report();
    return () => {
      subscription.remove();
      reporters.delete(report);
    };
  },
};

export {appState, duringSystemPrompt, whenInFront};
