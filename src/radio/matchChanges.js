// What the radio does when something is queued for a match, or the user blocks,
// unblocks or removes one.
const followMatchChanges = ({
  matches,
  dialler,
  ownIds,
  sightings,
  switchboard,
}) => {
  // They were told our next ids, so those must never go on air.
  const cutOff = peerKey => {
    switchboard.callWith(peerKey)?.link.sayGoodbye();
    ownIds.discardAll();
  };

  const onChange = ({before, match}) => {
    if (!before) {
      return;
    }
    if (match.isBlocked && !before.isBlocked) {
      cutOff(match.peerKey);
    } else if (before.isBlocked && !match.isBlocked) {
      // A phone never dials an id again once it was turned away there. So we
      // take a new id, and forget which ids turned us away.
      ownIds.retireCurrent();
      sightings.forgetMeetings();
    } else if (match.queuedCount > before.queuedCount) {
      switchboard.callWith(match.peerKey)?.sendQueued?.();
      dialler.dialNext();
    }
  };

  matches.subscribe({onChange, onRemove: cutOff});
};

export {followMatchChanges};
