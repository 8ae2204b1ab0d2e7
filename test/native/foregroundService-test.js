import './fakes/onAndroid';
import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {createForegroundService} from '../../src/native/foregroundService';
import {createNotificationEvents} from '../../src/native/notificationEvents';
import {createFakeLog} from './fakes/log';
import {moveAppTo, native, settle} from './fakes/nativeModules';

const {displayNotification, stopForegroundService} = native.NotifeeApiModule;
const registerTask = jest.spyOn(notifee, 'registerForegroundService');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

const allowNotifications = () =>
  native.RNPermissions.checkNotifications.mockResolvedValue({
    status: 'granted',
  });

let service;
beforeEach(() => {
  Platform.OS = 'android';
  service = createForegroundService({
    notificationEvents: createNotificationEvents(),
    log: createFakeLog(),
  });
});

it('starts once, however often it is asked', async () => {
  await Promise.all([service.start(), service.start()]);

  expect(displayNotification.mock.calls).toMatchObject([
    [{android: {asForegroundService: true}}],
  ]);
});

it('does nothing on iOS', async () => {
  Platform.OS = 'ios';

  await service.start();

  expect(displayNotification).not.toHaveBeenCalled();
});

it('does not start without the Bluetooth permissions', async () => {
  native.RNPermissions.check.mockResolvedValue('denied');

  await service.start();

  expect(displayNotification).not.toHaveBeenCalled();
});

it('puts off a start in the background until the app is on screen', async () => {
  moveAppTo('background');
  await service.start();
  expect(displayNotification).not.toHaveBeenCalled();

  moveAppTo('active');
  await settle();
  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('shows its notification again once notifications are allowed', async () => {
  await service.start();

  allowNotifications();
  moveAppTo('active');
  await settle();

  expect(displayNotification).toHaveBeenCalledTimes(2);
});

it('leaves a notification that is showing alone', async () => {
  allowNotifications();
  await service.start();

  moveAppTo('active');
  await settle();

  expect(displayNotification).toHaveBeenCalledTimes(1);
});

it('stops only a service that is running', async () => {
  await service.stop();
  await service.start();
  await service.stop();

  expect(stopForegroundService).toHaveBeenCalledTimes(1);
});

it('keeps its background task until it stops', async () => {
  const onFinish = jest.fn();
  const [runTask] = registerTask.mock.lastCall;
  await service.start();

  runTask().then(onFinish);
  await settle();
  expect(onFinish).not.toHaveBeenCalled();

  await service.stop();
  expect(onFinish).toHaveBeenCalled();
});

it('reports a press on Stealth with the app in the background', async () => {
  const listener = jest.fn();
  service.watchStealthPresses(listener);
  await service.start();
  const [{pressAction}] = displayNotification.mock.lastCall[0].android.actions;
  const [handleEvent] = onBackgroundEvent.mock.lastCall;

  await handleEvent({type: EventType.ACTION_PRESS, detail: {pressAction}});

  expect(listener).toHaveBeenCalledTimes(1);
});
