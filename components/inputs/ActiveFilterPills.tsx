import type { ReactElement } from 'react';
import { FilterPill } from '@/components/buttons/FilterPill';
import { PillRow } from '@/components/layout/PillRow';
import { type Option, VEHICLE_OPTIONS } from '@/constants/options';
import { formatNumber } from '@/domain/format';
import { type ActiveSession, isOvernight } from '@/domain/session';
import type { VehicleType } from '@/domain/vehicle';

export type ActiveFilter = 'all' | VehicleType | 'overnight';

const FILTER_OPTIONS: Option<ActiveFilter>[] = [
  { value: 'all', label: 'All' },
  ...VEHICLE_OPTIONS,
  { value: 'overnight', label: 'Overnight' },
];

export function filterActiveSessions(sessions: ActiveSession[], filter: ActiveFilter, now: Date): ActiveSession[] {
  if (filter === 'all') return sessions;
  return sessions.filter((session) =>
    filter === 'overnight' ? isOvernight(session.entryAt, now) : session.vehicleType === filter,
  );
}

interface ActiveFilterPillsProps {
  sessions: ActiveSession[];
  now: Date;
  value: ActiveFilter;
  onChange(filter: ActiveFilter): void;
}

export function ActiveFilterPills({ sessions, now, value, onChange }: ActiveFilterPillsProps): ReactElement {
  return (
    <PillRow>
      {FILTER_OPTIONS.map((option) => (
        <FilterPill
          key={option.value}
          label={`${option.label} ${formatNumber(filterActiveSessions(sessions, option.value, now).length)}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillRow>
  );
}
