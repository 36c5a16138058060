import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '../styles/tokens';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent, and may shrink below its content. */
  isFlexible?: boolean;
  isWrapping?: boolean;
}

const FLEXIBLE_STYLE = { flex: 1, minWidth: 0 } as const;

export function Column({ gap, align, justify, isFlexible, isWrapping, style, ...viewProps }: FlexProps) {
  const layoutStyle: FlexStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
  };
  return <View style={[layoutStyle, isFlexible && FLEXIBLE_STYLE, style]} {...viewProps} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...flexProps }: FlexProps) {
  return <Column gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} {...flexProps} />;
}
