import pLimit from 'p-limit';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {androidOptionsFor} from './notificationChannels';

// On Android, notify-kit reads a title and a body as HTML.
const asPlainText = text =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

const toNotification = async ({id, title, body, target, isQuiet}) => ({
  id,
  title: asPlainText(title),
  body: asPlainText(body),
  // One string, since notify-kit drops data under the keys that it reserves.
  data: {target: JSON.stringify(target)},
  android: await androidOptionsFor(isQuiet ? 'quiet' : 'alerts'),
  ios: isQuiet ? {interruptionLevel: 'passive'} : {sound: 'default'},
});

// Keeps a press for the next watcher when it comes before there is one.
const createPressWatcher = notificationEvents => {
  const listeners = new Set();
  let unheardTarget = null;
  let hasBeenPressed = false;

  const deliver = () => {
    const target = unheardTarget;
    if (target && listeners.size > 0) {
      unheardTarget = null;
      listeners.forEach(listener => listener(target));
    }
  };

  const press = ({data}) => {
    hasBeenPressed = true;
    // The foreground service's notification has no target.
    unheardTarget = data?.target ? JSON.parse(data.target) : null;
    deliver();
  };

  notificationEvents.watch(({type, detail}) => {
    if (type === EventType.PRESS) {
      press(detail.notification);
    }
  });
  // The press that launched the app may have come as an event already.
  notifee.getInitialNotification().then(initial => {
    if (initial && !hasBeenPressed) {
      press(initial.notification);
    }
  });

  return listener => {
    listeners.add(listener);
    deliver();
    return () => {
      listeners.delete(listener);
    };
  };
};

const createNotifications = notificationEvents => {
  // notify-kit runs calls on a pool of threads, so a cancel could overtake the
  // call that it undoes.
  const serially = pLimit(1);

  return {
    show: content =>
      serially(async () =>
        notifee.displayNotification(await toNotification(content)),
      ),

    schedule: ({at, ...content}) =>
      serially(async () =>
        notifee.createTriggerNotification(await toNotification(content), {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        }),
      ),

    cancel: id => serially(() => notifee.cancelNotification(id)),

    cancelAll: () => serially(() => notifee.cancelAllNotifications()),

    watchPresses: createPressWatcher(notificationEvents),
  };
};

export {createNotifications};
