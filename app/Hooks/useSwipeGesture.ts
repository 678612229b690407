import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 30;

/** A horizontal swipe that leaves vertical scrolling alone. `step` is 1 for next, -1 for previous. */
export function useSwipeGesture(onSwipe: (step: 1 | -1) => void): PanGesture {
  return usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSwipe(translationX < 0 ? 1 : -1);
    },
  });
}
