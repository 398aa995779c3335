import { useEffect, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FITTED, keepInFrame, pageAfterDrag, toggleZoom, zoomAround } from '../services/zoom';

const GLIDE = { duration: 180 };

/** Pinch, double-tap and drag for the viewer. A drag pans a zoomed picture and otherwise turns the page. */
export function useZoomPager({ photo, page, pageCount, frame, onPage }) {
  const view = useSharedValue(FITTED);
  // In pages, so 1.5 is half-way from the second photo to the third.
  const position = useSharedValue(page);
  const hasPinched = useSharedValue(false);
  const { id, width, height } = photo;

  useEffect(() => {
    view.set(FITTED);
    position.set(Math.abs(position.get() - page) <= 1 ? withTiming(page, GLIDE) : page);
  }, [id, page, view, position]);

  const gesture = useMemo(() => {
    const inFrame = (wanted) => {
      'worklet';
      return keepInFrame(wanted, { width, height }, frame);
    };
    const fromCentre = (x, y) => {
      'worklet';
      return { x: x - frame.width / 2, y: y - frame.height / 2 };
    };
    const isPaging = () => {
      'worklet';
      return view.get().scale === 1 && !hasPinched.get();
    };

    const pinch = Gesture.Pinch()
      .onStart(() => {
        hasPinched.set(true);
        position.set(page);
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        view.set(inFrame(zoomAround(view.get(), view.get().scale * scaleChange, fromCentre(focalX, focalY))));
      });

    const drag = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => hasPinched.set(false))
      .onChange(({ changeX, changeY, translationX }) => {
        const { scale, x, y } = view.get();
        if (isPaging()) position.set(page - translationX / frame.width);
        else view.set(inFrame({ scale, x: x + changeX, y: y + changeY }));
      })
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const target =
          isReleased && isPaging()
            ? pageAfterDrag({ page, pageCount, dx: translationX, velocityX, width: frame.width })
            : page;
        position.set(withTiming(target, GLIDE));
        if (target !== page) scheduleOnRN(onPage, target);
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(300)
      .maxDistance(30)
      .onEnd(({ x, y }, isTapped) => {
        if (isTapped) view.set(withTiming(inFrame(toggleZoom(view.get(), fromCentre(x, y))), GLIDE));
      });

    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }, [width, height, frame, page, pageCount, onPage, view, position, hasPinched]);

  return { gesture, view, position };
}
