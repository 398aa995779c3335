// The geometry of a row swipe, in pixels and pixels a second. These run on the UI thread.

export const SIDEWAYS_TO_START = 14;
export const VERTICAL_TO_GIVE_UP = 16;

const EDGE = 10;
const FLICK_DISTANCE = 48;
const FLICK_SPEED = 500;

/** With the gutter, this is the strip that the system's back gesture uses. */
export function startsAtEdge(x, rowWidth) {
  'worklet';
  return x < EDGE || x > rowWidth - EDGE;
}

export function isPastThreshold(dx, rowWidth) {
  'worklet';
  return Math.abs(dx) >= Math.min(rowWidth * 0.3, 120);
}

/** 'advance', 'delete', or null when the row only springs back. */
export function swipeOutcome({ dx, dy, velocityX, rowWidth }) {
  'worklet';
  const distance = Math.abs(dx);
  const isFlick =
    distance >= FLICK_DISTANCE && distance > Math.abs(dy) && velocityX * Math.sign(dx) >= FLICK_SPEED;
  if (!isFlick && !isPastThreshold(dx, rowWidth)) return null;
  return dx > 0 ? 'advance' : 'delete';
}
