import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import type { SelectionProps } from '@/components/inputs/SegmentedControl';
import { RadioRow } from '@/components/lists/RadioRow';
import { Sheet } from './Sheet';

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectionProps<Value> & { onClose(): void }): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Card>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            icon={option.icon}
            isChecked={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
