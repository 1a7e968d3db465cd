import type { RestorePreview } from '@/services/restore';
import { dataApi } from '@/store/dataApi';
import { type Action, useAction } from './useAction';
import { useProgress } from './useProgress';

interface RestorePreviewState {
  pickBackup: Action;
  fraction: number | null;
  error: unknown;
  preview: RestorePreview | null | undefined;
  closePreview(): void;
}

/** Picks and checks a backup file, for RestoreSheet to confirm. */
export function useRestorePreview(): RestorePreviewState {
  const [pickFile, { data: preview, error, reset: closePreview }] = dataApi.usePickBackupMutation();
  const { fraction, trackProgress } = useProgress();
  const pickBackup = useAction(() => trackProgress((onProgress) => pickFile({ onProgress })));
  return { pickBackup, fraction, error, preview, closePreview };
}
