import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing, type Spacing } from '../styles/tokens';

interface GridProps {
  children: ReactNode;
  columnCount?: number;
  gap?: Spacing;
}

/** Lays out its direct children in columns of equal width. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ children, columnCount = 3, gap = 'sm' }: GridProps) {
  const padding = spacing[gap] / 2;
  // Rounding down keeps the sum of a row below 100%, so that its last cell does not wrap.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -padding }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={{ width: `${widthPercent}%`, padding }}>
            {child}
          </View>
        ))}
    </View>
  );
}
