// The geometry of the photo viewer. A view is { scale, x, y }; points are measured from the frame's centre.
// These run on the UI thread.

export const FITTED = { scale: 1, x: 0, y: 0 };

const ZOOM_LIMIT = 5;
const DOUBLE_TAP_ZOOM = 2.5;

function clamp(value, low, high) {
  'worklet';
  return Math.min(Math.max(value, low), high);
}

/** Lets the picture move only as far as it overflows the frame. */
export function keepInFrame(view, picture, frame) {
  'worklet';
  const shown = Math.min(frame.width / picture.width, frame.height / picture.height) * view.scale;
  const slackX = Math.max(0, (picture.width * shown - frame.width) / 2);
  const slackY = Math.max(0, (picture.height * shown - frame.height) / 2);
  return { scale: view.scale, x: clamp(view.x, -slackX, slackX), y: clamp(view.y, -slackY, slackY) };
}

/** Scales so that what is under `point` stays there. */
export function zoomAround(view, wantedScale, point) {
  'worklet';
  const scale = clamp(wantedScale, 1, ZOOM_LIMIT);
  const growth = scale / view.scale;
  return { scale, x: point.x - (point.x - view.x) * growth, y: point.y - (point.y - view.y) * growth };
}

export function toggleZoom(view, point) {
  'worklet';
  return view.scale > 1 ? FITTED : zoomAround(view, DOUBLE_TAP_ZOOM, point);
}

/** The page that a released drag comes to rest on. */
export function pageAfterDrag({ page, pageCount, dx, velocityX, width }) {
  'worklet';
  const thrown = dx + velocityX * 0.15;
  const step = Math.abs(thrown) > width * 0.3 ? -Math.sign(thrown) : 0;
  return clamp(page + step, 0, pageCount - 1);
}
