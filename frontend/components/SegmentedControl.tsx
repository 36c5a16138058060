import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value> & { label: string }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="small"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'action' : undefined}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.hairline },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selectedSegment: { backgroundColor: colors.card, boxShadow: shadows.subtle },
}));
