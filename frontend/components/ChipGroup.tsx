import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { getButtonColors } from './button-colors';
import { Row } from './Flex';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value> & { label: string }) {
  const theme = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <Row role="radiogroup" aria-label={label} gap={isNarrow ? 'xs' : 'sm'} isWrapping>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        const { foreground, surfaceStyle } = getButtonColors(theme, isSelected ? 'primary' : 'outlined', 'neutral');
        const icon = isSelected ? 'checkmark' : option.icon;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onSelect(option.value)}
            style={[styles.chip, surfaceStyle]}
          >
            {isSelected && <GradientFill name="primary" />}
            {icon && (isSelected || !isNarrow) && <Icon name={icon} size={16} color={foreground} />}
            <AppText variant="small" weight="semibold" color={foreground}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
  },
});
