import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { BackupStatus } from '@/components/feedback/BackupStatus';
import { Notice } from '@/components/feedback/Notice';
import { ProgressNotice } from '@/components/feedback/ProgressNotice';
import { TypedConfirmation } from '@/components/forms/TypedConfirmation';
import { DetailRow } from '@/components/lists/DetailRow';
import { formatCount, formatDateTime } from '@/domain/format';
import { useBackup } from '@/hooks/useBackup';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useProgress } from '@/hooks/useProgress';
import type { RestorePreview } from '@/services/restore';
import { accountThunks } from '@/store/accountThunks';
import { useAppDispatch } from '@/store/hooks';
import { showToast } from '@/store/toastSlice';
import { Sheet } from './Sheet';

const NEWER_RECORDS_WARNING = { title: 'Newer records will be lost', message: 'Save a backup of this phone first.' };

function formatRecordCounts({ siteCount, sessionCount }: RestorePreview['backupCounts']): string {
  return siteCount === 0 ? 'Nothing yet' : `${formatCount(siteCount, 'site')} · ${formatCount(sessionCount, 'ticket')}`;
}

export function RestoreSheet({ preview, onClose }: { preview: RestorePreview; onClose(): void }): ReactElement {
  const { file, exportedAt, backupCounts, phoneCounts, removedSiteNames, hasNewerRecords } = preview;
  const dispatch = useAppDispatch();
  const backup = useBackup();
  const { fraction, trackProgress } = useProgress();
  const restore = useInlineAction(async (confirmation: string) => {
    await trackProgress((onProgress) => dispatch(accountThunks.restoreBackup({ file, confirmation, onProgress })));
    dispatch(showToast({ tone: 'success', title: 'Backup restored', message: 'Sign in with an account from it.' }));
  });

  return (
    <Sheet
      title={phoneCounts.siteCount === 0 ? 'Restore this backup?' : 'Replace all data?'}
      isLocked={restore.isPending || backup.isPending}
      onClose={onClose}
    >
      <Card>
        <DetailRow label="Backup from" value={formatDateTime(exportedAt)} />
        <DetailRow label="In the backup" value={formatRecordCounts(backupCounts)} />
        <DetailRow label="On this phone" value={formatRecordCounts(phoneCounts)} />
      </Card>
      {removedSiteNames.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(removedSiteNames.length, 'site')} will be removed`}
          message={removedSiteNames.join(', ')}
        />
      )}
      {restore.isPending ? (
        <ProgressNotice label="Restoring" fraction={fraction} />
      ) : (
        <BackupStatus backup={backup} warning={hasNewerRecords ? NEWER_RECORDS_WARNING : undefined} />
      )}
      <TypedConfirmation word="RESTORE" buttonLabel="Restore" action={restore} isDisabled={backup.isPending} />
    </Sheet>
  );
}
