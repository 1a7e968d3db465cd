import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { BackupStatus } from '@/components/feedback/BackupStatus';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Notice } from '@/components/feedback/Notice';
import { ProgressNotice } from '@/components/feedback/ProgressNotice';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ListRow } from '@/components/lists/ListRow';
import { RestoreSheet } from '@/components/sheets/RestoreSheet';
import { HelpText } from '@/components/text/HelpText';
import { formatLastBackup, isPastReminderAge } from '@/domain/backup/reminder';
import { formatDateTime } from '@/domain/format';
import { useBackup } from '@/hooks/useBackup';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useRestorePreview } from '@/hooks/useRestorePreview';
import { selectLastBackupAt } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

export default function BackupScreen(): ReactElement {
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const now = useCurrentMinute();
  const backup = useBackup();
  const restore = useRestorePreview();
  const isBusy = backup.isPending || restore.pickBackup.isPending;
  const isRecent = lastBackupAt !== null && !isPastReminderAge(lastBackupAt, now);

  return (
    <Screen header={<ScreenHeader title="Backup" />}>
      <Notice
        tone={isRecent ? 'success' : 'warning'}
        icon={isRecent ? 'shield-check-outline' : 'shield-alert-outline'}
        title={formatLastBackup(lastBackupAt, now)}
        message={lastBackupAt ? formatDateTime(lastBackupAt) : 'This phone holds the only copy.'}
      />
      <Card>
        <ListRow
          icon="content-save-outline"
          title="Save a backup"
          subtitle="To a folder that you choose"
          isDisabled={isBusy}
          onPress={() => backup.run('save')}
        />
        <ListRow
          icon="share-variant-outline"
          title="Share a backup"
          subtitle="By email or another app"
          isDisabled={isBusy}
          onPress={() => backup.run('share')}
        />
        <ListRow
          icon="backup-restore"
          title="Restore a backup"
          subtitle="Replaces this phone’s data"
          isDisabled={isBusy}
          onPress={restore.pickBackup.run}
        />
      </Card>
      <BackupStatus backup={backup} />
      <ProgressNotice label="Checking the backup" fraction={restore.fraction} />
      <ErrorNotice error={restore.error} />
      <HelpText>
        A backup holds every site, user, tariff and ticket. Anyone who has the file can read it, so keep it private.
      </HelpText>
      {restore.preview && <RestoreSheet preview={restore.preview} onClose={restore.closePreview} />}
    </Screen>
  );
}
