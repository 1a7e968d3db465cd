import { type ReactElement, useState } from 'react';
import { FilterPill } from '@/components/buttons/FilterPill';
import { CalendarDialog } from '@/components/sheets/CalendarDialog';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { Option } from '@/constants/options';
import { DATE_PRESET_LABELS, type DatePreset, type DateSelection, formatDateRange } from '@/domain/dateRange';

const DATE_OPTIONS: Option<DatePreset | 'calendar'>[] = [
  ...Object.entries(DATE_PRESET_LABELS).map(([preset, label]) => ({ value: preset as DatePreset, label })),
  { value: 'calendar', label: 'Pick on a calendar' },
];

interface DateRangePillProps {
  value: DateSelection;
  now: Date;
  onChange(selection: DateSelection): void;
}

export function DateRangePill({ value, now, onChange }: DateRangePillProps): ReactElement {
  const [openPicker, setOpenPicker] = useState<'presets' | 'calendar' | null>(null);
  const isPreset = typeof value === 'string';
  const label = isPreset ? DATE_PRESET_LABELS[value] : formatDateRange(value);
  return (
    <>
      <FilterPill
        opensSheet
        label={label}
        accessibleLabel={`Dates: ${label}`}
        isSelected={value !== 'all'}
        onPress={() => setOpenPicker('presets')}
      />
      {openPicker === 'presets' && (
        <OptionSheet<DatePreset | 'calendar'>
          label="Dates"
          options={DATE_OPTIONS}
          value={isPreset ? value : 'calendar'}
          onChange={(option) => (option === 'calendar' ? setOpenPicker('calendar') : onChange(option))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'calendar' && (
        <CalendarDialog
          initialRange={isPreset ? null : value}
          now={now}
          onChange={onChange}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
