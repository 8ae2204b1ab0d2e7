import {useEffect} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {unlockApp} from '../../redux/actions/lockActions';
import {signOut} from '../../redux/actions/sessionActions';
import {useTask} from '../hooks/useTask';
import ActionButton from '../parts/ActionButton';
import BrandPage from '../parts/BrandPage';
import Panel from '../parts/Panel';

// Back must not reach the screens behind the lock.
const leaveApp = () => {
  BackHandler.exitApp();
  return true;
};

const LockedScreen = () => {
  const {run, isBusy} = useTask();

  useEffect(() => {
    Keyboard.dismiss();
    run(unlockApp());
    return BackHandler.addEventListener('hardwareBackPress', leaveApp).remove;
  }, [run]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <BrandPage tagline="Earshot is locked.">
        <Panel>
          <ActionButton
            icon="fingerprint"
            label="Unlock"
            isBusy={isBusy}
            onPress={() => run(unlockApp())}
          />
          <ActionButton
            kind="link"
            label="Sign out and use my password"
            onPress={() => run(signOut())}
          />
        </Panel>
      </BrandPage>
    </View>
  );
};

export default LockedScreen;
