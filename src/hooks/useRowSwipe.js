import { useLayoutEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { stateAfter } from '../services/memo';
import {
  SIDEWAYS_TO_START,
  VERTICAL_TO_GIVE_UP,
  isPastThreshold,
  startsAtEdge,
  swipeOutcome,
} from '../services/swipe';
import { useStores } from './useStores';

const SPRING = { duration: 220, dampingRatio: 1, overshootClamping: true };
// A mouse drag ends in a click on whatever it started on.
const CLICK_AFTER_DRAG_MS = 300;

/**
 * The drag of one memo row. `touchedId` is shared by all rows and names the memo that the one
 * finger came down on: a second finger, or the row being recycled, voids the drag.
 */
export function useRowSwipe({ id, touchedId, onSwipe }) {
  const { device, memos, memoList } = useStores();
  const [uncovered, setUncovered] = useState(null);
  const rowId = useSharedValue(id);
  const rowWidth = useSharedValue(0);
  const offset = useSharedValue(0);
  const origin = useSharedValue({ x: 0, y: 0 });
  const isArmed = useSharedValue(false);
  const releasedAt = useSharedValue(0);

  useLayoutEffect(() => {
    rowId.set(id);
    offset.set(0);
  }, [id, rowId, offset]);

  const gesture = useMemo(() => {
    const tick = () => device.haptics.tick();
    const lift = () => memoList.fingerUp('swipe');
    const touch = () => memoList.fingerDown('swipe');
    const uncover = (memoId) => {
      // Fixed now, so that the backdrop does not change as the row springs back over it.
      const memo = memos.find(memoId);
      setUncovered(memo && stateAfter(memo.state));
    };
    const follow = ({ absoluteX }) => {
      'worklet';
      const dx = touchedId.get() === rowId.get() ? absoluteX - origin.get().x : 0;
      offset.set(dx);
      const isPast = isPastThreshold(dx, rowWidth.get());
      if (isPast === isArmed.get()) return;
      isArmed.set(isPast);
      scheduleOnRN(tick);
    };

    return Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-SIDEWAYS_TO_START, SIDEWAYS_TO_START])
      .failOffsetY([-VERTICAL_TO_GIVE_UP, VERTICAL_TO_GIVE_UP])
      .onBegin(({ x, absoluteX, absoluteY }) => {
        touchedId.set(startsAtEdge(x, rowWidth.get()) ? null : rowId.get());
        origin.set({ x: absoluteX, y: absoluteY });
        isArmed.set(false);
        releasedAt.set(0);
        offset.set(0);
        scheduleOnRN(touch);
      })
      .onStart((event) => {
        scheduleOnRN(uncover, rowId.get());
        follow(event);
      })
      .onUpdate(follow)
      .onEnd(({ absoluteX, absoluteY, velocityX }, isReleased) => {
        // eslint-disable-next-line react-hooks/purity -- runs on release, not while rendering
        releasedAt.set(Date.now());
        if (!isReleased || touchedId.get() !== rowId.get()) return;
        const { x, y } = origin.get();
        const outcome = swipeOutcome({
          dx: absoluteX - x,
          dy: absoluteY - y,
          velocityX,
          rowWidth: rowWidth.get(),
        });
        if (!outcome) return;
        if (!isArmed.get()) scheduleOnRN(tick);
        scheduleOnRN(onSwipe, outcome, rowId.get());
      })
      .onFinalize(() => {
        scheduleOnRN(lift);
        offset.set(
          withSpring(0, SPRING, (isAtRest) => {
            if (isAtRest) scheduleOnRN(setUncovered, null);
          }),
        );
      });
  }, [device, memos, memoList, onSwipe, touchedId, rowId, rowWidth, offset, origin, isArmed, releasedAt]);

  return {
    gesture,
    offset,
    isArmed,
    uncovered,
    onLayout: (event) => rowWidth.set(event.nativeEvent.layout.width),
    unlessDragged: (onPress) => () => Date.now() - releasedAt.get() > CLICK_AFTER_DRAG_MS && onPress(),
  };
}
