import {createWatched} from './watched';

// The system's side of notifications. Scheduled ones show even if the app is dead.
const createNotificationTray = clock => {
  const shown = createWatched([]);
  const scheduled = new Map();
  let onPress = null;
  let launchTarget = null;

  const cancel = async id => {
    clock.clearTimeout(scheduled.get(id));
    scheduled.delete(id);
    shown.set(shown.get().filter(notification => notification.id !== id));
  };

  const show = async notification => {
    cancel(notification.id);
    shown.set([...shown.get(), notification]);
  };

  const service = {
    show,
    cancel,
    schedule: async notification => {
      cancel(notification.id);
      const delay = notification.at - clock.now();
      scheduled.set(
        notification.id,
        clock.setTimeout(() => show(notification), delay),
      );
    },
    dismissShown: async () => shown.set([]),
    cancelAll: async () =>
      [...scheduled.keys(), ...shown.get().map(({id}) => id)].forEach(cancel),
    watchPresses: listener => {
      onPress = listener;
      if (launchTarget) {
        listener(launchTarget);
        launchTarget = null;
      }
      return () => (onPress = null);
    },
  };

  return {
    service,
    shown,
    press: ({id, target}) => {
      cancel(id);
      if (onPress) {
        onPress(target);
      } else {
        launchTarget = target;
      }
    },
    releaseApp: () => (onPress = null),
  };
};

export {createNotificationTray};
