import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from './AppText';

export function FieldError({ error, align }: { error: string | undefined; align?: AppTextProps['align'] }): ReactNode {
  if (error === undefined) return null;
  return (
    <AppText role="alert" aria-live="polite" size="caption" font="medium" color="error" align={align}>
      {error}
    </AppText>
  );
}
