import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { TotalsChartCard } from '@/components/charts/TotalsChartCard';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { SPACING } from '@/constants/layout';
import type { Option } from '@/constants/options';
import { getChartScale } from '@/domain/chartBuckets';
import { formatDateRange, formatDayTitle } from '@/domain/dateRange';
import { formatAmount, formatCount, formatNumber, joinPhrases, preventWrapping } from '@/domain/format';
import type { Report } from '@/domain/report';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { CardListItem } from './CardListItem';
import { ListRow } from './ListRow';
import { ScreenList } from './ScreenList';

export type Grouping = 'byDay' | 'byVehicleType' | 'bySite' | 'byAttendant';

const GROUPING_OPTIONS: Option<Grouping>[] = [
  { value: 'byDay', label: 'Day' },
  { value: 'byVehicleType', label: 'Type' },
  { value: 'bySite', label: 'Site' },
  { value: 'byAttendant', label: 'Attendant' },
];

interface ReportListProps {
  report: Report;
  grouping: Grouping;
  now: Date;
  onChangeGrouping(grouping: Grouping): void;
}

function formatTraffic({ entryCount, exitCount }: { entryCount: number; exitCount: number }): string {
  return `${formatCount(entryCount, 'entry', 'entries')} · ${formatCount(exitCount, 'exit')}`;
}

function listRows(
  { report, grouping, now }: ReportListProps,
  currency: string,
): { title: string; detail: string; income: number }[] {
  if (grouping === 'byDay') {
    return report.byDay
      .map((day) => ({ title: formatDayTitle(day.date, now), detail: formatTraffic(day), income: day.income }))
      .reverse();
  }
  return report[grouping].map(({ name, exitCount, freeExitCount, income, cashIncome }) => {
    const exits = formatCount(exitCount, 'exit');
    const payments = joinPhrases(
      preventWrapping(`Cash ${formatAmount(cashIncome, currency)}`),
      preventWrapping(`Other ${formatAmount(income - cashIncome, currency)}`),
    );
    return {
      title: name,
      income,
      detail: grouping === 'byAttendant' ? `${payments}\n${exits} · ${formatNumber(freeExitCount)} free` : exits,
    };
  });
}

export function ReportList(props: ReportListProps): ReactElement {
  const { totals, byDay, range } = props.report;
  const currency = useAppSelector(selectCurrency);
  const rows = listRows(props, currency);

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ title }) => title}
      ListHeaderComponent={
        <View style={styles.header}>
          <View style={styles.summary}>
            <AppText size="label" color="textMuted">{`Income · ${formatDateRange(range)}`}</AppText>
            <FittedText size="figure" font="bold">
              {formatAmount(totals.income, currency)}
            </FittedText>
            <AppText size="label" color="textMuted">
              {joinPhrases(formatTraffic(totals), formatCount(totals.voidCount, 'voided', 'voided'))}
            </AppText>
          </View>
          <TotalsChartCard title={`By ${getChartScale(byDay.length).unit}`} days={byDay} />
          <SegmentedControl
            label="Group by"
            options={GROUPING_OPTIONS}
            value={props.grouping}
            onChange={props.onChangeGrouping}
          />
        </View>
      }
      ListEmptyComponent={
        <Card>
          <ListRow icon="history" title="No exits on these dates" />
        </Card>
      }
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <View accessible style={styles.row}>
            <Row>
              <AppText style={layoutStyles.fill}>{item.title}</AppText>
              <AppText font="medium">{formatAmount(item.income, currency)}</AppText>
            </Row>
            <AppText size="label" color="textMuted">
              {item.detail}
            </AppText>
          </View>
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  summary: { paddingHorizontal: 4 },
  row: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.small },
});
