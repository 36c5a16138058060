import type { IconName } from './Icon';

/** One choice of a single-selection control. */
export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

export interface SelectionProps<Value> {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}
