import type { ReactNode } from 'react';
import { hasClockWarning } from '@/domain/session';
import { Notice } from './Notice';

export function ClockWarning({ entryAt, exitAt }: { entryAt: string; exitAt: string }): ReactNode {
  if (!hasClockWarning(entryAt, exitAt)) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title="The phone’s clock changed"
      message="The exit time is before the entry time, so the stay counts as 0 min."
    />
  );
}
