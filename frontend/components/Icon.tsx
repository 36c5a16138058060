import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Takes precedence over `tone`. */
  color?: string;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 22, tone, color }: IconProps) {
  const { colors, tones } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? (tone ? tones[tone].main : colors.text)} />;
}
