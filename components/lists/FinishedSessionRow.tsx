import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Badge } from '@/components/feedback/Badge';
import { AppText } from '@/components/text/AppText';
import { FeeText } from '@/components/text/FeeText';
import { type FinishedSession, PAYMENT_LABELS } from '@/domain/session';
import { SessionRow } from './SessionRow';

interface FinishedSessionRowProps {
  session: FinishedSession;
  subtitle: string;
  searchText?: string;
}

export const FinishedSessionRow = memo(function FinishedSessionRow(props: FinishedSessionRowProps): ReactElement {
  const router = useRouter();
  const { session } = props;
  const isPaid = session.status === 'completed' && session.fee > 0;
  return (
    <SessionRow
      {...props}
      amount={session.status === 'voided' ? <Badge tone="error" label="Voided" /> : <FeeText fee={session.fee} />}
      annotation={
        isPaid && (
          <AppText size="caption" color="textMuted">
            {PAYMENT_LABELS[session.paymentMethod]}
          </AppText>
        )
      }
      onPress={() => router.navigate(`/receipt/${session.id}`)}
    />
  );
});
