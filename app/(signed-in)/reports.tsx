import { type ReactElement, useState } from 'react';
import { ActionButtonRow } from '@/components/buttons/ActionButtonRow';
import { ProgressNotice } from '@/components/feedback/ProgressNotice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { DateRangePill } from '@/components/inputs/DateRangePill';
import { OptionPill } from '@/components/inputs/OptionPill';
import { PillRow } from '@/components/layout/PillRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { type Grouping, ReportList } from '@/components/lists/ReportList';
import { type DateSelection, resolveDateSelection } from '@/domain/dateRange';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useProgress } from '@/hooks/useProgress';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSiteFilter } from '@/hooks/useSiteFilter';
import { recordsApi } from '@/store/recordsApi';

export default function ReportsScreen(): ReactElement {
  const now = useCurrentMinute();
  const { siteIds, hasChoice, pillProps } = useSiteFilter();
  const [dates, setDates] = useState<DateSelection>('last7Days');
  const [grouping, setGrouping] = useState<Grouping>('byDay');
  const input = { siteIds, range: resolveDateSelection(dates, now) };
  const query = useScreenQuery(recordsApi.useGetReportQuery, input);
  const [shareCsv] = recordsApi.useShareReportCsvMutation();
  const [sharePdf] = recordsApi.useShareReportPdfMutation();
  const { fraction, trackProgress } = useProgress();

  function exportReport(share: typeof shareCsv): Promise<void> {
    return trackProgress((onProgress) => share({ ...input, onProgress }).unwrap());
  }

  return (
    <Screen
      hasList
      header={<ScreenHeader title="Reports" />}
      footer={
        <>
          <ProgressNotice label="Preparing the file" fraction={fraction} />
          <ActionButtonRow
            actions={[
              { label: 'Export CSV', icon: 'table', perform: () => exportReport(shareCsv) },
              { label: 'Export PDF', icon: 'file-document-outline', perform: () => exportReport(sharePdf) },
            ]}
          />
        </>
      }
    >
      <PillRow>
        <DateRangePill value={dates} now={now} onChange={setDates} />
        {hasChoice && <OptionPill label="Site" {...pillProps} />}
      </PillRow>
      <QueryContent query={query} skeletonHeights={[90, 210, 48, 170]}>
        {(report) => <ReportList report={report} grouping={grouping} now={now} onChangeGrouping={setGrouping} />}
      </QueryContent>
    </Screen>
  );
}
