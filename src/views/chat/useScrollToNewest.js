import {useEffect, useRef, useState} from 'react';

// Within this many dp of the foot, the list follows new messages by itself.
const NEAR_THE_FOOT = 80;
const KEEP_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: NEAR_THE_FOOT,
};

// For an inverted list of messages. Sending jumps to the new message. One that
// arrives leaves someone who has scrolled up where they are, and is counted.
const useScrollToNewest = newest => {
  const list = useRef(null);
  // The position of the newest message when the user scrolled up, else null.
  const [lastSeen, setLastSeen] = useState(null);

  const scrollToNewest = () => {
    list.current.scrollToOffset({offset: 0, animated: false});
    setLastSeen(null);
  };

  useEffect(() => {
    if (newest?.fromSelf) {
      scrollToNewest();
    }
  }, [newest]);

  const onScroll = ({nativeEvent}) => {
    const isScrolledUp = nativeEvent.contentOffset.y > NEAR_THE_FOOT;
    setLastSeen(isScrolledUp ? (lastSeen ?? newest.position) : null);
  };

  return {
    scrollToNewest,
    unseenCount: lastSeen === null ? 0 : newest.position - lastSeen,
    listProps: {
      ref: list,
      onScroll,
      maintainVisibleContentPosition: KEEP_PLACE,
    },
  };
};

export {useScrollToNewest};
