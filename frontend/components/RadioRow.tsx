import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'value' | 'isDisabled'> {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} tone="action" />
  ) : (
    <Icon name="ellipse-outline" size={24} tone="neutral" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} accessory={indicator} />;
}
