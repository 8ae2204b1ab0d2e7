import pLimit from 'p-limit';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {createBufferedEvent} from './bufferedEvent';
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

const createPressWatcher = ({notificationEvents, log}) => {
  const pressed = createBufferedEvent();
  let hasBeenPressed = false;

  const press = ({data}) => {
    hasBeenPressed = true;
    // The foreground service's notification has no target.
    if (data?.target) {
      pressed.emit(JSON.parse(data.target));
    }
  };

  notificationEvents.watch(({type, detail}) => {
    if (type === EventType.PRESS) {
      press(detail.notification);
    }
  });
  // The press that launched the app may have come as an event already.
  notifee
    .getInitialNotification()
    .then(initial => {
      if (initial && !hasBeenPressed) {
        press(initial.notification);
      }
    })
    .catch(error => log.error('Reading the launching press failed', error));

  return pressed.watch;
};

const createNotifications = ({notificationEvents, log}) => {
  // notify-kit runs calls on a pool of threads, so a cancel could overtake the
  // call that it undoes.
  const serially = pLimit(1);

  return {
    show: content =>
      serially(async () =>
        notifee.displayNotification(await toNotification(content)),
      ),

    // Scheduling alone would leave up one of the same id that is showing.
    schedule: ({at, ...content}) =>
      serially(async () => {
        await notifee.cancelDisplayedNotification(content.id);
        await notifee.createTriggerNotification(await toNotification(content), {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
        });
      }),

    cancel: id => serially(() => notifee.cancelNotification(id)),

    dismissShown: () => serially(() => notifee.cancelDisplayedNotifications()),

    cancelAll: () => serially(() => notifee.cancelAllNotifications()),

    watchPresses: createPressWatcher({notificationEvents, log}),
  };
};

export {createNotifications};
