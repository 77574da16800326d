import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

/** A drag starts after this many points sideways. */
const ACTIVATION_DISTANCE = 3;

/** A touch that first moves this many points vertically is left to the enclosing scroll view. */
const SCROLL_DISTANCE = 12;

/** Both handlers are worklets. x and startX are relative to the view's left edge. */
interface DragHandlers {
  testId: string;
  onMove: (x: number, startX: number) => void;
  onRelease: () => void;
}

/** A horizontal drag. A tap counts as a drag that ends where it starts. */
export function createDragGesture({ testId, onMove, onRelease }: DragHandlers): ComposedGesture {
  const pan = Gesture.Pan()
    .withTestId(testId)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({ x, translationX }) => onMove(x, x - translationX))
    .onEnd(() => onRelease());
  const tap = Gesture.Tap()
    .maxDistance(SCROLL_DISTANCE)
    .onEnd(({ x }) => {
      onMove(x, x);
      onRelease();
    });
  return Gesture.Race(pan, tap);
}
