import { type ReactElement, useState } from 'react';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { VoidSheet } from '@/components/sheets/VoidSheet';
import { formatCount } from '@/domain/format';
import type { ActiveSession } from '@/domain/session';
import type { Selection } from '@/hooks/useSelection';
import { PillButton } from './PillButton';

/** Acts on the listed `sessions` only, so a selected session that a filter hides is never voided. */
export function VoidSelectionFooter({
  sessions,
  selection,
}: {
  sessions: ActiveSession[];
  selection: Selection;
}): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedSessions = sessions.filter(({ id }) => selection.isSelected(id));
  const selectedCount = selectedSessions.length;
  const areAllSelected = sessions.length > 0 && selectedCount === sessions.length;

  return (
    <Row>
      <PillButton
        variant="text"
        label={areAllSelected ? 'Clear all' : 'Select all'}
        onPress={() => selection.selectIds(areAllSelected ? [] : sessions.map(({ id }) => id))}
      />
      <PillButton
        variant="danger"
        label={selectedCount === 0 ? 'Void entries' : `Void ${formatCount(selectedCount, 'entry', 'entries')}`}
        isDisabled={selectedCount === 0}
        onPress={() => setIsSheetOpen(true)}
        style={layoutStyles.fill}
      />
      {isSheetOpen && (
        <VoidSheet
          sessions={selectedSessions}
          onVoided={selection.endSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
