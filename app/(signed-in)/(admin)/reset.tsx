import { type ReactElement, useState } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { BackupStatus } from '@/components/feedback/BackupStatus';
import { QueryContent } from '@/components/feedback/QueryContent';
import { TypedConfirmation } from '@/components/forms/TypedConfirmation';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RadioRow } from '@/components/lists/RadioRow';
import { Sheet } from '@/components/sheets/Sheet';
import { HelpText } from '@/components/text/HelpText';
import { SectionLabel } from '@/components/text/SectionLabel';
import type { RecordCounts } from '@/database/bulkQueries';
import { formatCount, formatNumber } from '@/domain/format';
import { useBackup } from '@/hooks/useBackup';
import { useGoBack } from '@/hooks/useGoBack';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { ResetInput } from '@/services/reset';
import { accountThunks } from '@/store/accountThunks';
import { dataApi } from '@/store/dataApi';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/toastSlice';

function formatDeletionSummary(scope: ResetInput['scope'], counts: RecordCounts): string {
  const tickets = `This deletes ${formatCount(counts.sessionCount, 'ticket')}, ${formatNumber(counts.activeCount)} of them still parked`;
  if (scope === 'sessions') return `${tickets}.`;
  return `${tickets}, along with ${formatCount(counts.siteCount, 'site')} and ${formatCount(counts.userCount, 'user')}.`;
}

export default function ResetScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const backup = useBackup();
  const query = useScreenQuery(dataApi.useCountRecordsQuery, undefined);
  const [scope, setScope] = useState<ResetInput['scope']>('sessions');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actionLabel = scope === 'sessions' ? 'Delete all tickets' : 'Delete everything';

  const reset = useInlineAction(async (confirmation: string) => {
    await dispatch(accountThunks.resetData({ scope, confirmation }));
    if (scope === 'everything') return;
    goBack();
    dispatch(showToast({ tone: 'success', title: 'All tickets deleted' }));
  });

  return (
    <Screen
      header={<ScreenHeader title="Reset data" />}
      footer={
        <PillButton
          variant="danger"
          label={actionLabel}
          isDisabled={!query.data || backup.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <BackupStatus
        backup={backup}
        warning={{ title: 'Save a backup first', message: 'Only a backup can bring deleted records back.' }}
      />
      <SectionLabel>What to delete at every site</SectionLabel>
      <Card>
        <RadioRow
          icon="ticket-outline"
          title="Tickets only"
          subtitle="Keeps sites, users and tariffs"
          isChecked={scope === 'sessions'}
          onPress={() => setScope('sessions')}
        />
        <RadioRow
          icon="delete-outline"
          title="Everything"
          subtitle="Starts again from setup"
          isChecked={scope === 'everything'}
          onPress={() => setScope('everything')}
        />
      </Card>
      <QueryContent isInline query={query} skeletonHeights={[20]}>
        {(counts) => <HelpText>{formatDeletionSummary(scope, counts)}</HelpText>}
      </QueryContent>
      {isSheetOpen && query.data && (
        <Sheet
          title={`${actionLabel}?`}
          message={formatDeletionSummary(scope, query.data)}
          isLocked={reset.isPending}
          onClose={() => setIsSheetOpen(false)}
        >
          <TypedConfirmation word="RESET" buttonLabel="Reset" action={reset} />
        </Sheet>
      )}
    </Screen>
  );
}
