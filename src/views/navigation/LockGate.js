import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsLocked} from '../../redux/reducers/sessionReducer';
import LockedScreen from '../onboarding/LockedScreen';

// The screens stay mounted behind the lock, so that nothing typed is lost.
const LockGate = ({children}) => {
  const isLocked = useSelector(selectIsLocked);
  return (
    <>
      <View
        aria-hidden={isLocked}
        style={[styles.screens, isLocked && styles.hidden]}>
        {children}
      </View>
      {isLocked && <LockedScreen />}
    </>
  );
};

const styles = StyleSheet.create({
  screens: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});

export default LockGate;
