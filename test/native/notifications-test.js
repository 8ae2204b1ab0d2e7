import './fakes/onAndroid';
import {Platform} from 'react-native';
import {AlarmType, AndroidImportance, EventType} from 'react-native-notify-kit';
import {createNotificationEvents} from '../../src/native/notificationEvents';
import {createNotifications} from '../../src/native/notifications';
import {createFakeLog} from './fakes/log';
import {emit, holdNextCall, native, settle} from './fakes/nativeModules';

const notifee = native.NotifeeApiModule;
const target = {screen: 'chat', matchId: 'one'};
const content = {id: 'chat', title: 'Ana', body: 'Hello', target};
const pressed = {notification: {data: {target: JSON.stringify(target)}}};

const launch = () =>
  createNotifications({
    notificationEvents: createNotificationEvents(),
    log: createFakeLog(),
  });
const send = (type, detail) =>
  emit('app.notifee.notification-event', {type, detail});

const watchPresses = notifications => {
  const targets = [];
  notifications.watchPresses(pressedTarget => targets.push(pressedTarget));
  return targets;
};

afterEach(() => {
  Platform.OS = 'android';
});

it('shows a notification under its id, with our icon', async () => {
  await launch().show(content);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'chat',
    title: 'Ana',
    body: 'Hello',
    android: {smallIcon: 'ic_notification'},
  });
});

it.each([
  ['android', 'R&amp;D &lt;b>'],
  ['ios', 'R&D <b>'],
])('on %s, hands over typed markup as %s', async (platform, text) => {
  Platform.OS = platform;

  await launch().show({...content, title: 'R&D <b>', body: 'R&D <b>'});

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: text,
    body: text,
  });
});

it.each([
  [false, AndroidImportance.HIGH],
  [true, AndroidImportance.LOW],
])(
  'with isQuiet %s uses a channel of importance %i',
  async (isQuiet, importance) => {
    await launch().show({...content, isQuiet});

    const {channelId} = notifee.displayNotification.mock.lastCall[0].android;
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: channelId,
      importance,
    });
  },
);

it('schedules with an alarm that needs no permission', async () => {
  const at = Date.now() + 60000;

  await launch().schedule({...content, at});

  expect(notifee.createTriggerNotification.mock.lastCall[1]).toMatchObject({
    timestamp: at,
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
});

it('takes down a notification of the same id when it schedules', async () => {
  await launch().schedule({...content, at: Date.now() + 60000});

  expect(notifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([
    'chat',
  ]);
});

it('does not let a cancel overtake the showing', async () => {
  const finishShowing = holdNextCall(notifee.displayNotification);
  const notifications = launch();
  notifications.show(content);

  const cancelling = notifications.cancel('chat');
  await settle();
  expect(notifee.cancelAllNotificationsWithIds).not.toHaveBeenCalled();

  finishShowing();
  await cancelling;
  expect(notifee.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([
    'chat',
  ]);
});

it('goes on after a call that failed', async () => {
  const notifications = launch();
  await expect(
    notifications.schedule({...content, at: Date.now() - 1}),
  ).rejects.toThrow('future');

  await notifications.cancelAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

it('hands back the target of a notification that is pressed', async () => {
  const notifications = launch();
  const targets = watchPresses(notifications);
  await notifications.show(content);

  send(EventType.PRESS, {
    notification: notifee.displayNotification.mock.lastCall[0],
  });

  expect(targets).toEqual([target]);
});

it('keeps the press that launched the app for the first watcher', async () => {
  notifee.getInitialNotification.mockResolvedValue(pressed);
  const notifications = launch();
  await settle();

  expect(watchPresses(notifications)).toEqual([target]);
  expect(watchPresses(notifications)).toEqual([]);
});

it('reports the launching press once when it also comes as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue(pressed);
  const targets = watchPresses(launch());

  send(EventType.PRESS, pressed);
  await settle();

  expect(targets).toEqual([target]);
});

it.each([
  ['a dismissal', EventType.DISMISSED, pressed],
  ['a press with no target', EventType.PRESS, {notification: {data: {}}}],
])('ignores %s', (_, type, detail) => {
  const targets = watchPresses(launch());

  send(type, detail);

  expect(targets).toEqual([]);
});
