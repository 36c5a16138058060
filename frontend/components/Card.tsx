import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `flush` has no padding or gap and clips its children, for a card led by a picture. */
  variant?: 'regular' | 'compact' | 'flush';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'regular', onPress, style }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  regular: { padding: spacing.lg - 1, gap: spacing.md },
  compact: { padding: spacing.md - 1, gap: spacing.sm },
  flush: { overflow: 'hidden' },
}));
