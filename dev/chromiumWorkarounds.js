/**
 * After a fast drag on a gesture target, Chromium starts a fling even though touch-action forbids
 * scrolling, and drops the click of the next tap. Cancelling the drag's `touchmove` events prevents it.
 */
export function suppressFlingAfterDrag() {
  let startTouch;

  function handleTouchMove(event) {
    const touchAction = event.target.closest('[style*="touch-action"]')?.style.touchAction;
    const [{ clientX, clientY }] = event.touches;
    const isHorizontal = Math.abs(clientX - startTouch.clientX) > Math.abs(clientY - startTouch.clientY);
    const isScrollForbidden = touchAction === 'none' || (touchAction === 'pan-y' && isHorizontal);
    if (isScrollForbidden && event.cancelable) event.preventDefault();
  }

  window.addEventListener('touchstart', (event) => (startTouch = event.touches[0]), { capture: true });
  window.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
}

/**
 * react-native-web sets dir="auto" on inputs, with which Chromium takes seconds to insert a 1 MB paste.
 * preview.css has the matching rule for inputs that mount with such a text.
 */
export function disableAutoTextDirection() {
  window.addEventListener('focusin', (event) => event.target.removeAttribute('dir'));
}
