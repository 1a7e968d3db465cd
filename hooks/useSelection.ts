import { useCallback, useState } from 'react';
import { useHardwareBack } from './useHardwareBack';

export interface Selection {
  isActive: boolean;
  isSelected(id: string): boolean;
  /** Enters selection mode with exactly these ids. */
  selectIds(ids: string[]): void;
  toggleId(id: string): void;
  endSelection(): void;
}

/** The selection mode of a list, which Android's back button ends. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useHardwareBack(endSelection, selectedIds !== null);

  function toggleId(id: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  return {
    isActive: selectedIds !== null,
    isSelected: (id) => selectedIds?.has(id) ?? false,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    toggleId,
    endSelection,
  };
}
