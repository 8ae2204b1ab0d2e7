import {useSyncExternalStore} from 'react';

const listeners = new Set();
let isHidden = false;

const subscribe = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

// Only records the wish. AppSwitcherGuard acts on it, whenever there is a window.
const hideFromAppSwitcher = shouldHide => {
  isHidden = shouldHide;
  listeners.forEach(listener => listener());
};

const useIsHiddenFromAppSwitcher = () =>
  useSyncExternalStore(subscribe, () => isHidden);

export {hideFromAppSwitcher, useIsHiddenFromAppSwitcher};
