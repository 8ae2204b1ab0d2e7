// A little over the double-tap time of both systems, and less than anyone
// needs to read a new button.
const DOUBLE_TAP = {time: 400, distance: 48};

// A tap is `{time, x, y}`.
const isDoubleTap = (first, second) =>
  Math.abs(second.time - first.time) < DOUBLE_TAP.time &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.distance;

let lastTap = null;

// The second half of a double tap lands on whatever the first half has put
// under the finger, so it is ignored on every control.
const ignoringDoubleTaps = onPress => event => {
  const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
  // A press from a screen reader or a keyboard has no position.
  const tap = x === undefined ? null : {time: event.timeStamp, x, y};
  if (!(tap && lastTap && isDoubleTap(lastTap, tap))) {
    lastTap = tap;
    onPress?.(event);
  }
};

export {ignoringDoubleTaps};
