import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

// Has a screen reader say the text whenever it appears or changes.
const useAnnounced = text =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

export {useAnnounced};
