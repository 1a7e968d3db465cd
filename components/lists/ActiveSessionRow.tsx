import type { ReactElement } from 'react';
import { Badge } from '@/components/feedback/Badge';
import { FeeText } from '@/components/text/FeeText';
import { buildCheckoutQuote } from '@/domain/checkoutQuote';
import { formatDuration, formatShortDateTime, joinPhrases } from '@/domain/format';
import { type ActiveSession, isOvernight } from '@/domain/session';
import type { SiteTariffs } from '@/domain/tariff';
import { SessionRow } from './SessionRow';

interface ActiveSessionRowProps {
  session: ActiveSession;
  tariffs: SiteTariffs;
  now: Date;
  searchText: string;
  isChecked?: boolean;
  onPress(): void;
}

export function ActiveSessionRow({ tariffs, now, ...rowProps }: ActiveSessionRowProps): ReactElement {
  const { session } = rowProps;
  const { durationMinutes, fee } = buildCheckoutQuote(session, tariffs[session.vehicleType], now.toISOString());
  return (
    <SessionRow
      {...rowProps}
      subtitle={joinPhrases(`In ${formatShortDateTime(session.entryAt, now)}`, formatDuration(durationMinutes))}
      amount={<FeeText fee={fee.total} />}
      annotation={isOvernight(session.entryAt, now) && <Badge tone="warning" label="Overnight" />}
    />
  );
}
