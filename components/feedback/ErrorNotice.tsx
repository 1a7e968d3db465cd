import type { ReactNode } from 'react';
import { getErrorText } from '@/constants/errorMessages';
import { Notice } from './Notice';

/** A failure that stays on screen. Renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="error" {...getErrorText(error)} /> : null;
}
