import type { ChartBucket } from '@/domain/chartBuckets';
import { formatNumber } from '@/domain/format';

const CHART_WIDTH = 520;
const AXIS_WIDTH = 62;
const PLOT_HEIGHT = 110;
const MAX_BAR_WIDTH = 48;
const MAX_GRID_INTERVAL_COUNT = 5;

/** Rounds up to one significant digit, so that grid lines carry round amounts. */
function calculateGridStep(maxValue: number): number {
  const minimumStep = Math.max(1, maxValue / MAX_GRID_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return Math.ceil(minimumStep / magnitude) * magnitude;
}

export function renderIncomeChart(buckets: ChartBucket[]): string {
  const maxIncome = Math.max(1, ...buckets.map(({ income }) => income));
  const gridStep = calculateGridStep(maxIncome);
  const gridIntervalCount = Math.ceil(maxIncome / gridStep);
  const toY = (value: number): number => PLOT_HEIGHT * (1 - value / (gridStep * gridIntervalCount));
  const columnWidth = (CHART_WIDTH - AXIS_WIDTH) / buckets.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.72);

  const gridLines = Array.from({ length: gridIntervalCount + 1 }, (_, index) => {
    const y = toY(index * gridStep);
    return `<path d="M${AXIS_WIDTH} ${y}H${CHART_WIDTH}"/>
      <text x="${AXIS_WIDTH - 6}" y="${y + 3}" text-anchor="end">${formatNumber(index * gridStep)}</text>`;
  });
  const bars = buckets.map(({ income, axisLabel }, index) => {
    const centerX = AXIS_WIDTH + (index + 0.5) * columnWidth;
    return `<rect x="${centerX - barWidth / 2}" y="${toY(income)}" width="${barWidth}" height="${PLOT_HEIGHT - toY(income)}"/>
      <text x="${centerX}" y="${PLOT_HEIGHT + 13}" text-anchor="middle">${axisLabel}</text>`;
  });
  return `<svg viewBox="0 -8 ${CHART_WIDTH} ${PLOT_HEIGHT + 26}">${[...gridLines, ...bars].join('')}</svg>`;
}
