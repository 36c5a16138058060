import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_STYLE = { opacity: 0.7 };
const DISABLED_STYLE = { opacity: 0.45 };

/** The base of every control: a button role by default, and visible pressed and disabled states. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps) {
  // A busy control takes no presses, but its label must stay readable.
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDimmed && DISABLED_STYLE]}
      {...pressableProps}
    />
  );
}
