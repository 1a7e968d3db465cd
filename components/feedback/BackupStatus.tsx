import type { ReactElement, ReactNode } from 'react';
import type { Backup } from '@/hooks/useBackup';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';
import { ProgressNotice } from './ProgressNotice';

/** A backup's progress or outcome. `children` show until a backup has been saved. */
export function BackupStatus({ backup, children }: { backup: Backup; children?: ReactNode }): ReactElement {
  if (backup.isPending) return <ProgressNotice label="Writing the backup" fraction={backup.fraction} />;
  return (
    <>
      {backup.savedFileName === null ? (
        children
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
