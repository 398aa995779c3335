import { swipeOutcome } from '../../src/services/swipe';
import { FITTED, keepInFrame, pageAfterDrag, toggleZoom, zoomAround } from '../../src/services/zoom';

const CENTER = { x: 0, y: 0 };

test.each([
  ['a slow drag right over half the row', { dx: 180, dy: 0, velocityX: 0 }, 'advance'],
  ['a slow drag left over half the row', { dx: -180, dy: 0, velocityX: 0 }, 'delete'],
  ['a short fast flick', { dx: 60, dy: 5, velocityX: 900 }, 'advance'],
  ['a short slow drag', { dx: 60, dy: 0, velocityX: 100 }, null],
  ['a flick back towards the start', { dx: 60, dy: 0, velocityX: -900 }, null],
  ['a scroll that drifts sideways', { dx: 25, dy: 200, velocityX: 900 }, null],
])('the outcome of %s', (_, drag, expectedOutcome) => {
  expect(swipeOutcome({ ...drag, rowWidth: 358 })).toBe(expectedOutcome);
});

test.each([
  [9, 5],
  [0.2, 1],
])('a pinch to %d× is clamped to %d×', (scale, expectedScale) => {
  expect(zoomAround(FITTED, scale, CENTER).scale).toBe(expectedScale);
});

test('zooming keeps the focal point fixed', () => {
  expect(zoomAround(FITTED, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [1, 2.5],
  [2.5, 1],
  [5, 1],
])('a double tap at %d× zooms to %d×', (scale, expectedScale) => {
  expect(toggleZoom({ ...FITTED, scale }, CENTER).scale).toBe(expectedScale);
});

test('panning is clamped to the overflow of the image', () => {
  const view = keepInFrame(
    { scale: 2, x: 999, y: 999 },
    { width: 800, height: 400 },
    { width: 400, height: 600 },
  );
  expect(view).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  [0, -200, 1],
  [1, 200, 0],
  [0, -40, 0],
  [0, 200, 0],
  [1, -200, 1],
])('of two pages, index %i dragged by %i px settles on index %i', (page, dx, expectedPage) => {
  expect(pageAfterDrag({ page, pageCount: 2, dx, velocityX: 0, width: 400 })).toBe(expectedPage);
});
