import { useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DraggableProps<Value> extends ViewProps {
  value: Value;
  /** Receives `value` as it was when the drag began, and the points moved since then. */
  onDragMove(startValue: Value, translation: { x: number; y: number }): void;
  /** The screen reader's alternative to dragging. */
  onStep?(direction: 1 | -1): void;
}

export function Draggable<Value>({ value, onDragMove, onStep, ...viewProps }: DraggableProps<Value>) {
  const startRef = useRef({ value, x: 0, y: 0 });
  // Window coordinates, because the view moves with the finger.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      startRef.current = { value, x: absoluteX, y: absoluteY };
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = startRef.current;
      onDragMove(start.value, { x: absoluteX - start.x, y: absoluteY - start.y });
    });
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityActions={onStep && STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => onStep?.(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...viewProps}
      />
    </GestureDetector>
  );
}
