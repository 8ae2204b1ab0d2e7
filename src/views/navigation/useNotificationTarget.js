import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectTarget, targetChanged} from '../../redux/reducers/sessionReducer';

const TAB_TARGETS = ['radar', 'requests'];

// Opens the screen that a pressed notification leads to.
const useNotificationTarget = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const target = useSelector(selectTarget);

  useEffect(() => {
    if (!target) {
      return;
    }
    const {screen, ...params} = target;
    if (TAB_TARGETS.includes(screen)) {
      navigation.navigate('home', {screen}, {pop: true});
    } else {
      navigation.navigate(screen, params, {pop: true});
    }
    dispatch(targetChanged(null));
  }, [dispatch, navigation, target]);
};

export {useNotificationTarget};
