import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { IconCircle } from '@/components/icons/IconCircle';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ImportSummary } from '@/components/lists/ImportSummary';
import { ListRow } from '@/components/lists/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { HelpText } from '@/components/text/HelpText';
import { getErrorText } from '@/constants/errorMessages';
import type { ActiveCsv } from '@/domain/activeCsv';
import { formatCount } from '@/domain/format';
import { useAction } from '@/hooks/useAction';
import { useImport } from '@/hooks/useImport';
import { selectCurrentSite, selectIsAdmin } from '@/store/accountSlice';
import { dataApi } from '@/store/dataApi';
import { useAppSelector } from '@/store/hooks';

function formatPlan({ skippedRows }: ActiveCsv): string {
  const skipped = skippedRows.length > 0 ? ` ${formatCount(skippedRows.length, 'row')} will be skipped.` : '';
  return `Fees run from the entry times in the file.${skipped}`;
}

export default function TransferScreen(): ReactElement {
  const site = useAppSelector(selectCurrentSite);
  const isAdmin = useAppSelector(selectIsAdmin);
  const [shareActiveCsv] = dataApi.useShareActiveCsvMutation();
  const exportFile = useAction(() => shareActiveCsv({ siteId: site.id }).unwrap());
  const { step, pickFile, planFile, confirmPlan, cancelImport } = useImport(site.id);
  const isBusy = exportFile.isPending || pickFile.isPending;

  if (step.kind === 'summary') {
    return (
      <ImportSummary siteName={site.name} fileName={step.file.name} result={step.result} onPickFile={pickFile.run} />
    );
  }
  return (
    <Screen header={<ScreenHeader title={isAdmin ? 'Import and export' : 'Export'} subtitle={site.name} />}>
      <Card>
        <ListRow
          title="Export parked vehicles"
          subtitle="Share them as a CSV file"
          leading={<IconCircle icon="tray-arrow-up" />}
          trailing={exportFile.isPending && <ActivityIndicator size={20} />}
          isDisabled={isBusy}
          onPress={exportFile.run}
        />
        {isAdmin && (
          <ListRow
            title="Import parked vehicles"
            subtitle="Add them from a CSV file"
            leading={<IconCircle icon="tray-arrow-down" />}
            trailing={pickFile.isPending && <ActivityIndicator size={20} />}
            isDisabled={isBusy}
            onPress={pickFile.run}
          />
        )}
      </Card>
      {step.kind === 'failed' && <ErrorNotice error={step.error} />}
      <HelpText>To move this gate to another phone, export here and import there. Drivers keep their tickets.</HelpText>
      {isAdmin && <HelpText>A spreadsheet works too, with the columns plate, vehicleType and entryAt.</HelpText>}

      {step.kind === 'dateOrder' && (
        <Sheet {...getErrorText(step.error)} onClose={cancelImport}>
          <Card>
            <ListRow
              title="Day first"
              subtitle="31/12 is 31 December"
              onPress={() => planFile(step.file, 'dayFirst')}
            />
            <ListRow
              title="Month first"
              subtitle="12/31 is 31 December"
              onPress={() => planFile(step.file, 'monthFirst')}
            />
          </Card>
        </Sheet>
      )}
      {step.kind === 'confirmation' && (
        <ConfirmSheet
          variant="primary"
          title={`Add ${formatCount(step.plan.rows.length, 'vehicle')} to ${site.name}?`}
          message={formatPlan(step.plan)}
          confirmLabel="Add"
          onConfirm={() => confirmPlan(step.file, step.plan)}
          onClose={cancelImport}
        />
      )}
    </Screen>
  );
}
