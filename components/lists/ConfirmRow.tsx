import { type ReactElement, useState } from 'react';
import { ConfirmSheet, type ConfirmSheetProps } from '@/components/sheets/ConfirmSheet';
import type { IconName } from '@/constants/icons';
import { ListRow } from './ListRow';

/** A destructive row that asks first. */
export function ConfirmRow({
  icon,
  ...sheetProps
}: Omit<ConfirmSheetProps, 'onClose'> & { icon: IconName }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow isDestructive icon={icon} title={sheetProps.confirmLabel} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <ConfirmSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
