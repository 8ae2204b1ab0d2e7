import pLimit from 'p-limit';
import {AppState, Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {isInFront} from './appState';
import {androidOptionsFor} from './notificationChannels';
import {permissions} from './permissions';

const STEALTH_ACTION = 'stealth';

const showServiceNotification = async () =>
  notifee.displayNotification({
    id: 'foregroundService',
    title: 'Earshot is on',
    body: 'It runs in the background for matches and messages.',
    android: {
      ...(await androidOptionsFor('service')),
      asForegroundService: true,
      autoCancel: false,
      actions: [{title: 'Stealth', pressAction: {id: STEALTH_ACTION}}],
    },
  });

const isGranted = async subject =>
  (await permissions.check(subject)) === 'granted';

const createForegroundService = ({notificationEvents, log}) => {
  const serially = pLimit(1);
  let isWanted = false;
  let isRunning = false;
  let isShowing = false;
  let finishTask;

  // The service can start before notifications are allowed. Android then drops
  // its notification, and does not bring it back.
  const keepRunning = async () => {
    const [mayShow, mayScan] = await Promise.all(
      ['notifications', 'bluetooth'].map(isGranted),
    );
    const needsStart = !isRunning || (mayShow && !isShowing);
    // Android 14 ends an app that starts this kind of service from the
    // background, or without the permissions that go with it.
    if (needsStart && mayScan && isInFront()) {
      await showServiceNotification();
      isRunning = true;
      isShowing = mayShow;
    }
  };

  const update = async () => {
    if (isWanted && Platform.OS === 'android') {
      await keepRunning();
    } else if (isRunning) {
      await notifee.stopForegroundService();
      finishTask?.();
      isRunning = false;
    }
  };

  // JavaScript's timers run in the background for as long as this task does.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishTask = resolve;
        if (!isWanted) {
          resolve();
        }
      }),
  );

  // A start that had to wait goes ahead when the app is next on screen.
  AppState.addEventListener('change', () =>
    serially(update).catch(error =>
      log.error('Starting the foreground service failed', error),
    ),
  );

  return {
    start: () => {
      isWanted = true;
      return serially(update);
    },

    stop: () => {
      isWanted = false;
      return serially(update);
    },

    watchStealthPresses: listener =>
      notificationEvents.watch(async ({type, detail}) => {
        if (
          type === EventType.ACTION_PRESS &&
          detail.pressAction.id === STEALTH_ACTION
        ) {
          await listener();
        }
      }),
  };
};

export {createForegroundService};
