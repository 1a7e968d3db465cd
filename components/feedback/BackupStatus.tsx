import type { ReactElement } from 'react';
import type { BackupAction } from '@/hooks/useBackup';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';
import { ProgressNotice } from './ProgressNotice';

interface BackupStatusProps {
  backup: BackupAction;
  /** Shown with a Back up link until a backup has been saved. */
  warning?: { title: string; message: string };
}

/** A backup's progress or outcome. */
export function BackupStatus({ backup, warning }: BackupStatusProps): ReactElement {
  if (backup.isPending) return <ProgressNotice label="Writing the backup" fraction={backup.fraction} />;
  return (
    <>
      {backup.savedFileName === null ? (
        warning && (
          <Notice tone="warning" {...warning} action={{ label: 'Back up', onPress: () => backup.run('save') }} />
        )
      ) : (
        <Notice
          tone="success"
          title="Backup saved"
          message="Send a copy off this phone too, in case it is lost."
          action={{ label: 'Send', onPress: () => backup.run('share') }}
        />
      )}
      <ErrorNotice error={backup.error} />
    </>
  );
}
