import { useState } from 'react';
import { InsetList } from './InsetList';
import { ListRow, type ListRowProps } from './ListRow';
import type { SelectionProps } from './option';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface SelectRowProps<Value> extends SelectionProps<Value>, Pick<ListRowProps, 'title' | 'icon' | 'tone'> {
  /** Explains the choice at the top of the sheet. */
  description?: string;
}

/** A list row that shows the selected option and opens a sheet with all of them. */
export function SelectRow<Value>({
  options,
  selectedValue,
  onSelect,
  description,
  ...rowProps
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === selectedValue);

  function selectOption(value: Value) {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <ListRow {...rowProps} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={rowProps.title} description={description} onClose={() => setIsOpen(false)}>
        <InsetList>
          {options.map((option) => (
            <RadioRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              tone={rowProps.tone}
              isSelected={option === selectedOption}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </InsetList>
      </Sheet>
    </>
  );
}
