import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

// Whether the phone asks for less motion. It counts as yes until it has answered.
const useReducedMotion = () => {
  const [isReduced, setIsReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return isReduced;
};

export {useReducedMotion};
