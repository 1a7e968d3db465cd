import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButtonRow } from '@/components/buttons/ActionButtonRow';
import { Card } from '@/components/cards/Card';
import { FeeCard } from '@/components/cards/FeeCard';
import { ReceiptSummary } from '@/components/cards/ReceiptSummary';
import { ClockWarning } from '@/components/feedback/ClockWarning';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { DetailRow } from '@/components/lists/DetailRow';
import { listDetailFields, listReceiptLines } from '@/domain/receipt';
import type { SessionDetail } from '@/domain/session';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { gateApi } from '@/store/gateApi';

function Receipt({ detail }: { detail: SessionDetail }): ReactElement {
  const { session } = detail;
  if (session.status === 'active') return <Redirect href={`/ticket/${session.id}`} />;

  const feeLines = session.status === 'completed' ? listReceiptLines(session) : [];
  return (
    <>
      <ReceiptSummary session={session} />
      {session.status === 'completed' && <ClockWarning entryAt={session.entryAt} exitAt={session.exitAt} />}
      <Card>
        {listDetailFields(detail).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </Card>
      {feeLines.length > 0 && <FeeCard lines={feeLines} />}
    </>
  );
}

export default function ReceiptScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const query = useScreenQuery(gateApi.useGetSessionDetailQuery, { sessionId });
  const [sharePdf] = gateApi.useShareSessionPdfMutation();
  const [printPdf] = gateApi.usePrintSessionPdfMutation();
  const status = query.data?.session.status;

  return (
    <Screen
      header={<ScreenHeader title={status === 'voided' ? 'Voided entry' : 'Receipt'} />}
      footer={
        status === 'completed' && (
          <ActionButtonRow
            actions={[
              {
                label: 'Share receipt',
                icon: 'share-variant-outline',
                perform: () => sharePdf({ sessionId, kind: 'receipt' }).unwrap(),
              },
              {
                label: 'Print',
                icon: 'printer-outline',
                perform: () => printPdf({ sessionId, kind: 'receipt' }).unwrap(),
              },
            ]}
          />
        )
      }
    >
      <QueryContent query={query} skeletonHeights={[138, 344, 86]}>
        {(detail) => <Receipt detail={detail} />}
      </QueryContent>
    </Screen>
  );
}
