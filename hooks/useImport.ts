import { useState } from 'react';
import type { FileInfo } from '@/device/types';
import type { ActiveCsv } from '@/domain/activeCsv';
import type { DateOrder } from '@/domain/spreadsheetTime';
import { dataApi } from '@/store/dataApi';
import { type Action, useAction } from './useAction';

type ImportStep =
  | { kind: 'idle' }
  | { kind: 'failed'; error: unknown }
  | { kind: 'dateOrder'; file: FileInfo; error: unknown }
  | { kind: 'confirmation'; file: FileInfo; plan: ActiveCsv }
  | { kind: 'summary'; file: FileInfo; result: ActiveCsv };

interface ImportFlow {
  step: ImportStep;
  pickFile: Action;
  planFile(file: FileInfo, dateOrder?: DateOrder): Promise<void>;
  confirmPlan(file: FileInfo, plan: ActiveCsv): Promise<void>;
  cancelImport(): void;
}

export function useImport(siteId: string): ImportFlow {
  const [pickImportFile] = dataApi.usePickImportFileMutation();
  const [planImport] = dataApi.usePlanImportMutation();
  const [importSessions] = dataApi.useImportSessionsMutation();
  const [step, setStep] = useState<ImportStep>({ kind: 'idle' });

  async function planFile(file: FileInfo, dateOrder?: DateOrder): Promise<void> {
    const { data: plan, error } = await planImport({ siteId, file, dateOrder });
    if (error?.code === 'ambiguousDateOrder') setStep({ kind: 'dateOrder', file, error });
    else if (!plan) setStep({ kind: 'failed', error });
    else if (plan.rows.length === 0) setStep({ kind: 'summary', file, result: plan });
    else setStep({ kind: 'confirmation', file, plan });
  }

  const pickFile = useAction(
    async () => {
      const file = await pickImportFile(undefined).unwrap();
      if (file) await planFile(file);
    },
    (error) => setStep({ kind: 'failed', error }),
  );

  async function confirmPlan(file: FileInfo, plan: ActiveCsv): Promise<void> {
    setStep({ kind: 'summary', file, result: await importSessions({ siteId, plan }).unwrap() });
  }

  return { step, pickFile, planFile, confirmPlan, cancelImport: () => setStep({ kind: 'idle' }) };
}
