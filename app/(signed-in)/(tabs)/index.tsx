import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ParkedCard } from '@/components/cards/ParkedCard';
import { StatCardRow } from '@/components/cards/StatCardRow';
import { TotalsChartCard } from '@/components/charts/TotalsChartCard';
import { Notice } from '@/components/feedback/Notice';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { LinkRow } from '@/components/lists/LinkRow';
import { formatAmount, formatNumber } from '@/domain/format';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectCurrency, selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppSelector } from '@/store/hooks';

export default function DashboardScreen(): ReactElement {
  const router = useRouter();
  const site = useAppSelector(selectCurrentSite);
  const currency = useAppSelector(selectCurrency);
  const query = useScreenQuery(gateApi.useGetDashboardQuery, { siteId: site.id });

  return (
    <Screen isTab header={<TabHeader title="Dashboard" />}>
      <QueryContent query={query} skeletonHeights={[172, 69, 69, 210]}>
        {({ hasSessions, activeCounts, days, monthIncome, isBackupDue }) => {
          const { entryCount = 0, exitCount = 0, income = 0 } = days.at(-1) ?? {};
          return (
            <>
              <ParkedCard
                activeCounts={activeCounts}
                capacity={site.capacity}
                onPress={() => router.navigate('/parked')}
              />
              {isBackupDue && (
                <Notice
                  tone="warning"
                  icon="shield-alert-outline"
                  title="Time for a backup"
                  message="Some records are over a week old and exist only on this phone."
                  action={{ label: 'Back up', onPress: () => router.navigate('/backup') }}
                />
              )}
              {!hasSessions && (
                <PillButton icon="plus" label="Record first entry" onPress={() => router.navigate('/entry')} />
              )}
              <StatCardRow
                fields={[
                  { label: 'Entries today', value: formatNumber(entryCount) },
                  { label: 'Exits today', value: formatNumber(exitCount) },
                ]}
              />
              <StatCardRow
                fields={[
                  { label: 'Income today', value: formatAmount(income, currency) },
                  { label: 'This month', value: formatAmount(monthIncome, currency) },
                ]}
              />
              <TotalsChartCard title="Last 7 days" days={days} />
              <Card>
                <LinkRow href="/reports" icon="file-chart-outline" title="Reports" value="CSV, PDF" />
              </Card>
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
