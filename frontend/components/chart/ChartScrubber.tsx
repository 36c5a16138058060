import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clampNumber } from '@tarnway/core/math/number';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { PLOT_PADDING, Y_AXIS_WIDTH, type Domain } from './chart-scales';

const MIN_DRAG_DISTANCE = 6;
const MIN_SCROLL_DISTANCE = 12;
const ACCESSIBILITY_STEP_COUNT = 20;

interface ChartScrubberProps {
  xDomain: Domain;
  /** Receives the x value under the finger. `isStart` is true for the first call of a touch. */
  onScrub(x: number, isStart: boolean): void;
  /** One or more `AreaChart`s with a y axis, at full width. */
  children: ReactNode;
  /** Draws over or below the charts. `scaleX` converts an x value to points from the left edge. */
  renderHandles?(scaleX: (x: number) => number, width: number): ReactNode;
}

/** Reports taps and horizontal drags on charts. A vertical drag still scrolls the screen. */
export function ChartScrubber({ xDomain, onScrub, children, renderHandles }: ChartScrubberProps) {
  const [{ width }, handleLayout] = useLayoutSize();
  const scaleX = scaleLinear(xDomain, [PLOT_PADDING, width - Y_AXIS_WIDTH - PLOT_PADDING]).clamp(true);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .failOffsetY([-MIN_SCROLL_DISTANCE, MIN_SCROLL_DISTANCE])
    .onStart(({ x }) => onScrub(scaleX.invert(x), true))
    .onUpdate(({ x }) => onScrub(scaleX.invert(x), false));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_SCROLL_DISTANCE)
    .onStart(({ x }) => onScrub(scaleX.invert(x), true));
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View collapsable={false} onLayout={handleLayout}>
        {children}
        {width > 0 && renderHandles?.(scaleX, width)}
      </View>
    </GestureDetector>
  );
}

interface SliderOptions {
  label: string;
  value: number;
  valueText: string;
  maximum: number;
  onChange(value: number): void;
}

/** Lets a screen reader move a scrubber handle between 0 and `maximum` in steps. */
export function createSliderProps({ label, value, valueText, maximum, onChange }: SliderOptions): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    // The native property takes integers only.
    'aria-valuenow': maximum > 0 ? Math.round((100 * value) / maximum) : 0,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const step = ((actionName === 'increment' ? 1 : -1) * maximum) / ACCESSIBILITY_STEP_COUNT;
      onChange(clampNumber(value + step, 0, maximum));
    },
  };
}
