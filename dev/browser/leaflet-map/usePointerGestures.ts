import { point, type Point } from 'leaflet';
import { useRef, type PointerEvent } from 'react';

const LONG_PRESS_DURATION_MS = 500;
const MIN_DRAG_DISTANCE = 5;

/** Each `offset` is in screen pixels: from the previous drag position, or for a press from the element's center. */
interface GestureHandlers {
  onDrag(offset: Point): void;
  onPress(offset: Point): void;
  onLongPress(offset: Point): void;
}

interface Gesture {
  lastOffset: Point;
  isDragging: boolean;
  longPressTimerId: number;
}

function getCenterOffset({ clientX, clientY, currentTarget }: PointerEvent): Point {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return point(clientX - left - width / 2, clientY - top - height / 2);
}

/** Replaces Leaflet's pointer handling, which has no long press and does not work on a rotated map. */
export function usePointerGestures({ onDrag, onPress, onLongPress }: GestureHandlers) {
  const gestureRef = useRef<Gesture>(null);

  function endGesture(): void {
    window.clearTimeout(gestureRef.current?.longPressTimerId);
    gestureRef.current = null;
  }

  return {
    onPointerDown(event: PointerEvent) {
      if ((event.target as Element).closest('button')) return;
      event.currentTarget.setPointerCapture(event.pointerId);
      const offset = getCenterOffset(event);
      const longPressTimerId = window.setTimeout(() => {
        endGesture();
        onLongPress(offset);
      }, LONG_PRESS_DURATION_MS);
      gestureRef.current = { lastOffset: offset, isDragging: false, longPressTimerId };
    },
    onPointerMove(event: PointerEvent) {
      const gesture = gestureRef.current;
      const offset = getCenterOffset(event);
      if (!gesture || (!gesture.isDragging && offset.distanceTo(gesture.lastOffset) < MIN_DRAG_DISTANCE)) return;
      window.clearTimeout(gesture.longPressTimerId);
      gestureRef.current = { ...gesture, lastOffset: offset, isDragging: true };
      onDrag(offset.subtract(gesture.lastOffset));
    },
    onPointerUp() {
      const gesture = gestureRef.current;
      endGesture();
      if (gesture && !gesture.isDragging) onPress(gesture.lastOffset);
    },
    onPointerCancel: endGesture,
  };
}
