import type { ReactNode } from 'react';
import { getErrorText } from '@/constants/errorMessages';
import { Notice } from './Notice';

/** A failure that stays on screen. Renders nothing without an error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?(): void }): ReactNode {
  if (!error) return null;
  return <Notice tone="error" {...getErrorText(error)} action={onRetry && { label: 'Retry', onPress: onRetry }} />;
}
