import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {deliveryState} from '../../matching/matchState';

const announcementFor = (before, match) => {
  const {peerName, lastMessage, messageCount, undelivered} = match;
  if (messageCount > before.messageCount && !lastMessage.fromSelf) {
    return `${peerName}: ${lastMessage.body}`;
  }
  const position = Object.keys({...before.undelivered, ...undelivered}).find(
    key => before.undelivered[key] !== undelivered[key],
  );
  return position && `Message ${deliveryState(match, {position})}`;
};

// Tells a screen reader of new messages and changes of delivery state.
const useAnnouncements = (match, isBeingRead) => {
  const before = useRef(match);

  useEffect(() => {
    const announcement = announcementFor(before.current, match);
    before.current = match;
    if (announcement && isBeingRead) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [isBeingRead, match]);
};

export {useAnnouncements};
