import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/cards/Card';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { FittedText } from '@/components/text/FittedText';
import { SPACING } from '@/constants/layout';
import type { Option } from '@/constants/options';
import { buildChartBuckets, type ChartBucket } from '@/domain/chartBuckets';
import type { DayTotals } from '@/domain/days';
import { formatAmount, formatCount, joinPhrases } from '@/domain/format';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useIsCompact } from '@/hooks/useIsCompact';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { SelectableBarChart } from './SelectableBarChart';

type Metric = 'income' | 'entryCount';

const METRIC_OPTIONS: Option<Metric>[] = [
  { value: 'income', label: 'Income' },
  { value: 'entryCount', label: 'Entries' },
];
const ALL_METRICS = METRIC_OPTIONS.map(({ value }) => value);

export function TotalsChartCard({ title, days }: { title: string; days: DayTotals[] }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const isCompact = useIsCompact();
  const buckets = buildChartBuckets(days, useCurrentMinute());
  const [metric, setMetric] = useState<Metric>('income');
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const selectedBucket = buckets.find((bucket) => bucket.title === selectedTitle) ?? buckets.at(-1);
  const hasTraffic = days.some((day) => day.entryCount > 0 || day.exitCount > 0);

  function formatBucket(bucket: ChartBucket, metrics: Metric[]): string {
    const figures = {
      income: formatAmount(bucket.income, currency),
      entryCount: formatCount(bucket.entryCount, 'entry', 'entries'),
    };
    return joinPhrases(bucket.title, ...metrics.map((name) => figures[name]));
  }

  return (
    <Card>
      <View style={styles.content}>
        <Row gap={4} style={layoutStyles.spread}>
          <AppText role="heading" font="medium">
            {title}
          </AppText>
          <SegmentedControl isSmall label="Chart figure" options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
        </Row>
        <FittedText size="label" color="textMuted">
          {hasTraffic && selectedBucket
            ? formatBucket(selectedBucket, isCompact ? [metric] : ALL_METRICS)
            : 'Nothing recorded yet'}
        </FittedText>
        <SelectableBarChart
          height={hasTraffic && !isCompact ? 92 : 56}
          bars={buckets.map((bucket) => ({
            value: bucket[metric],
            axisLabel: bucket.axisLabel,
            accessibleLabel: formatBucket(bucket, ALL_METRICS),
            isSelected: bucket === selectedBucket,
            onPress: () => setSelectedTitle(bucket.title),
          }))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
});
