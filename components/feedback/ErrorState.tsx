import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { getErrorText } from '@/constants/errorMessages';
import { type ErrorCode, toAppError } from '@/domain/errors';
import { EmptyState } from './EmptyState';

const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'accessDenied',
  'siteNotFound',
  'userNotFound',
  'sessionNotFound',
  'sessionCompleted',
  'sessionVoided',
];

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const canRetry = !PERMANENT_ERROR_CODES.includes(toAppError(error).code);
  return (
    <EmptyState icon="alert-circle-outline" tone="error" {...getErrorText(error)}>
      {canRetry && <PillButton variant="outlined" icon="refresh" label="Retry" onPress={onRetry} />}
    </EmptyState>
  );
}
