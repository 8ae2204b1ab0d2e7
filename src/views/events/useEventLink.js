import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectEventLink} from '../../redux/reducers/eventLinkReducer';

// Opens the Events tab each time that an event link comes, and tells whether one
// is waiting there.
const useEventLink = () => {
  const navigation = useNavigation();
  const {status, timesOpened} = useSelector(selectEventLink);

  useEffect(() => {
    if (timesOpened > 0) {
      navigation.navigate('home', {screen: 'events'}, {pop: true});
    }
  }, [navigation, timesOpened]);

  return status !== 'none';
};

export {useEventLink};
