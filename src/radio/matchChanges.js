const countItems = match => match.queuedCount + match.receivedCount;

// Keeps the radio in step with the matches: the ids that they have told us, what
// is queued for them, and whom the user blocks, unblocks or removes.
const followMatchChanges = ({
  log,
  matches,
  delivery,
  ownIds,
  pool,
  presence,
  room,
  sightings,
  onNewItem,
}) => {
  const cutOff = peerKey => {
    room.forget(peerKey);
    presence.forget(peerKey);
    pool.sessionWith(peerKey)?.link.sayGoodbye();
    ownIds.hideFrom(peerKey);
  };

  const onChange = ({before, match}) => {
    presence.learnIds(match.peerKey, match.peerIds);
    if (!before) {
      log.info('New match');
    } else if (match.isBlocked && !before.isBlocked) {
      cutOff(match.peerKey);
    } else if (before.isBlocked && !match.isBlocked) {
      // A phone never dials an id again once it was turned away there. So we
      // take a new id, and forget which ids turned us away.
      ownIds.retireCurrent();
      sightings.forgetMeetings();
    } else if (countItems(match) > countItems(before)) {
      delivery.sendQueued(match.peerKey);
      onNewItem();
    }
  };

  matches
    .all()
    .forEach(({peerKey, peerIds}) => presence.learnIds(peerKey, peerIds));
  matches.subscribe({onChange, onRemove: cutOff});
};

export {followMatchChanges};
