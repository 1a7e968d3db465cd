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
import { formatAmount, formatCount } from '@/domain/format';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { SelectableBarChart } from './SelectableBarChart';

type Metric = 'income' | 'entryCount';

const METRIC_OPTIONS: Option<Metric>[] = [
  { value: 'income', label: 'Income' },
  { value: 'entryCount', label: 'Entries' },
];

export function TotalsChartCard({ title, days }: { title: string; days: DayTotals[] }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const buckets = buildChartBuckets(days, useCurrentMinute());
  const [metric, setMetric] = useState<Metric>('income');
  const [selectedTitle, setSelectedTitle] = useState<string>();
  const selectedBucket = buckets.find((bucket) => bucket.title === selectedTitle) ?? buckets.at(-1);
  const hasTraffic = days.some((day) => day.entryCount > 0 || day.exitCount > 0);

  function formatBucket(bucket: ChartBucket): string {
    return [
      bucket.title,
      formatAmount(bucket.income, currency),
      formatCount(bucket.entryCount, 'entry', 'entries'),
    ].join(' · ');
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
          {hasTraffic && selectedBucket ? formatBucket(selectedBucket) : 'Nothing recorded yet'}
        </FittedText>
        <SelectableBarChart
          height={hasTraffic ? 92 : 48}
          bars={buckets.map((bucket) => ({
            value: bucket[metric],
            axisLabel: bucket.axisLabel,
            accessibleLabel: formatBucket(bucket),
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
