import { type ReactElement, useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { AppText } from '@/components/text/AppText';
import type { AppError } from '@/domain/errors';
import { useAction } from '@/hooks/useAction';
import { Sheet } from './Sheet';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'primary' | 'danger';
  /** The sheet closes when it resolves, and shows its error when it rejects. */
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
  const [error, setError] = useState<AppError | null>(null);
  const confirmation = useAction(() => onConfirm().then(onClose), setError);
  return (
    <Sheet title={title} isLocked={confirmation.isPending} onClose={onClose}>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      <ErrorNotice error={error} />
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
