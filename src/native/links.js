import {Linking} from 'react-native';
import {createBufferedEvent} from './bufferedEvent';

const createLinks = ({log}) => {
  const opened = createBufferedEvent();
  Linking.addEventListener('url', ({url}) => opened.emit(url));

  // Android sends no event for the link that starts an activity.
  const readLaunchingLink = async () => {
    try {
      const url = await Linking.getInitialURL();
      if (url) {
        opened.emit(url);
      }
    } catch (error) {
      log.error('Reading the launching link failed', error);
    }
  };

  return {watch: opened.watch, readLaunchingLink};
};

export {createLinks};
