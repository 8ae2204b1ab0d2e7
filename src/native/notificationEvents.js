import notifee from 'react-native-notify-kit';

// notify-kit takes one handler for events in the background, and wants it at
// start-up. This shares it out, along with the events on screen.
const createNotificationEvents = () => {
  const listeners = new Set();
  const dispatch = async event => {
    await Promise.all([...listeners].map(listener => listener(event)));
  };
  notifee.onBackgroundEvent(dispatch);
  notifee.onForegroundEvent(dispatch);

  return {
    watch: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};

export {createNotificationEvents};
