import { useTranslation } from 'react-i18next';
import type { Measurement } from '../i18n/formatter';
import { spacing } from '../styles/tokens';
import { Column, Row } from './Flex';
import { RoundButton } from './RoundButton';
import { ValueText } from './ValueText';

interface StepperProps {
  /** Names the quantity in the accessible names of both buttons. */
  label: string;
  /** The selectable values, ascending. `value` may lie between two of them. */
  steps: readonly number[];
  value: number;
  formatValue(value: number): Measurement;
  onChange(value: number): void;
}

export function Stepper({ label, steps, value, formatValue, onChange }: StepperProps) {
  const { t } = useTranslation();
  const lowerValue = steps.findLast((step) => step < value) ?? value;
  const higherValue = steps.find((step) => step > value) ?? value;
  return (
    <Row gap="xs">
      <RoundButton
        size="small"
        variant="outlined"
        tone="action"
        icon="remove"
        label={t('common.actions.decrease', { label })}
        isDisabled={lowerValue === value}
        onPress={() => onChange(lowerValue)}
      />
      <Column align="center" aria-live="polite" style={{ minWidth: 56, paddingHorizontal: spacing.xs }}>
        <ValueText size="label" measurement={formatValue(value)} />
      </Column>
      <RoundButton
        size="small"
        variant="outlined"
        tone="action"
        icon="add"
        label={t('common.actions.increase', { label })}
        isDisabled={higherValue === value}
        onPress={() => onChange(higherValue)}
      />
    </Row>
  );
}
