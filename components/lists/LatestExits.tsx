import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { QueryContent } from '@/components/feedback/QueryContent';
import { SectionLabel } from '@/components/text/SectionLabel';
import { formatSessionDuration, formatShortDateTime, joinPhrases } from '@/domain/format';
import type { CompletedSession } from '@/domain/session';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { gateApi } from '@/store/gateApi';
import { FinishedSessionRow } from './FinishedSessionRow';
import { ListRow } from './ListRow';

function formatExit(session: CompletedSession, now: Date): string {
  return joinPhrases(formatShortDateTime(session.exitAt, now), formatSessionDuration(session));
}

export function LatestExits({ siteId }: { siteId: string }): ReactElement {
  const now = useCurrentMinute();
  const query = useScreenQuery(gateApi.useListLatestExitsQuery, { siteId });
  return (
    <>
      <SectionLabel>Latest exits</SectionLabel>
      <QueryContent isInline query={query} skeletonHeights={[184]}>
        {(sessions) => (
          <Card>
            {sessions.length === 0 && (
              <ListRow icon="history" title="No exits yet" subtitle="Scan a ticket to record one." />
            )}
            {sessions.map((session) => (
              <FinishedSessionRow key={session.id} session={session} subtitle={formatExit(session, now)} />
            ))}
          </Card>
        )}
      </QueryContent>
    </>
  );
}
