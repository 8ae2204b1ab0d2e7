import {useEffect} from 'react';
import {CaptureProtection} from 'react-native-capture-protection';
import {useIsInFront} from './appState';
import {useIsHiddenFromAppSwitcher} from './appSwitcher';

// Android takes its picture before JavaScript hears that the app is leaving, so
// the window is marked FLAG_SECURE beforehand. That also blocks screenshots.
const AppSwitcherGuard = ({log}) => {
  const isHidden = useIsHiddenFromAppSwitcher();
  // The library needs an activity, which is certain only while we are in front.
  const isInFront = useIsInFront();

  useEffect(() => {
    if (isInFront) {
      const setFlag = isHidden
        ? CaptureProtection.prevent
        : CaptureProtection.allow;
      setFlag().catch(error => log.error('Setting FLAG_SECURE failed', error));
    }
  }, [isHidden, isInFront, log]);

  return null;
};

export default AppSwitcherGuard;
