import notifee, {AndroidImportance} from 'react-native-notify-kit';
import {palettes} from '../assets/palette';

// People see these names in Android's settings.
const CHANNELS = {
  alerts: {
    name: 'Matches and messages',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  quiet: {
    name: 'Quiet updates',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
  service: {
    name: 'Running in the background',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
};

// Creates the channel, if need be, and gives a notification's `android` part.
const androidOptionsFor = async channelId => {
  await notifee.createChannel({id: channelId, ...CHANNELS[channelId]});
  return {
    channelId,
    smallIcon: 'ic_notification',
    color: palettes.light.primary,
    pressAction: {id: 'default'},
  };
};

export {androidOptionsFor};
