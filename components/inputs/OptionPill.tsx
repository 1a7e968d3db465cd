import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { FilterPill } from '@/components/buttons/FilterPill';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { SelectionProps } from './SegmentedControl';

/** A filter that opens a sheet of options. It is highlighted unless its value is the first option. */
export function OptionPill<Value>(props: SelectionProps<Value>): ReactElement {
  const { label, options, value } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { width: windowWidth } = useWindowDimensions();
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.pillLabel ?? selectedOption?.label ?? label;
  return (
    <>
      <FilterPill
        opensSheet
        maxWidth={windowWidth / 2}
        label={valueLabel}
        accessibleLabel={`${label}: ${valueLabel}`}
        isSelected={value !== options[0]?.value}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
