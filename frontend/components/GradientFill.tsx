import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Theme } from '../styles/theme';

const START = { x: 0, y: 0 };
const ENDS = { horizontal: { x: 1, y: 0 }, vertical: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };

interface GradientFillProps {
  name: keyof Theme['gradients'];
  direction?: keyof typeof ENDS;
}

/** Fills its parent. Render it as the first child; a rounded parent needs `overflow: 'hidden'`. */
export function GradientFill({ name, direction = 'horizontal' }: GradientFillProps) {
  const { gradients } = useTheme();
  return (
    <LinearGradient colors={gradients[name]} start={START} end={ENDS[direction]} style={StyleSheet.absoluteFill} />
  );
}
