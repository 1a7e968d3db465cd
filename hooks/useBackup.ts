import { useState } from 'react';
import { dataApi } from '@/store/dataApi';
import { type InlineAction, useInlineAction } from './useInlineAction';
import { useProgress } from './useProgress';

export interface BackupAction extends InlineAction<'save' | 'share'> {
  fraction: number | null;
  savedFileName: string | null;
}

export function useBackup(): BackupAction {
  const [saveBackup] = dataApi.useSaveBackupMutation();
  const [shareBackup] = dataApi.useShareBackupMutation();
  const { fraction, trackProgress } = useProgress();
  const [savedFileName, setSavedFileName] = useState<string | null>(null);

  const action = useInlineAction((destination: 'save' | 'share') =>
    trackProgress(async (onProgress) => {
      if (destination === 'share') await shareBackup({ onProgress }).unwrap();
      else setSavedFileName(await saveBackup({ onProgress }).unwrap());
    }),
  );

  return { ...action, fraction, savedFileName };
}
