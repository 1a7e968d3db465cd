import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { EmptyState } from './EmptyState';

export function NoMatchState({ title, onClearFilters }: { title: string; onClearFilters(): void }): ReactElement {
  return (
    <EmptyState icon="magnify" title={title} message="Try another search or filter.">
      <PillButton variant="outlined" label="Clear filters" onPress={onClearFilters} />
    </EmptyState>
  );
}
