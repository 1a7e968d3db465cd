import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { useInlineAction } from '@/hooks/useInlineAction';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'danger';
  /** Must unmount the sheet on success. A rejection is shown in the sheet. */
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  variant = 'danger',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const confirmation = useInlineAction(onConfirm);
  return (
    <Sheet title={title} message={message} isLocked={confirmation.isPending} onClose={onClose}>
      <ErrorNotice error={confirmation.error} />
      <PillButton
        variant={variant}
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
      <PillButton variant="text" label={cancelLabel} isDisabled={confirmation.isPending} onPress={onClose} />
    </Sheet>
  );
}
