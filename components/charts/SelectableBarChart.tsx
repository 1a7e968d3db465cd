import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/hooks/useColors';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_RATIO = 0.72;
const AXIS_HEIGHT = 24;
const AXIS_LABEL_WIDTH = 64;
/** The space that BarChart leaves above its tallest bar. */
const TOP_PADDING = 4;

interface Bar {
  value: number;
  axisLabel: string;
  accessibleLabel: string;
  isSelected: boolean;
  onPress(): void;
}

/** Each whole column is a touch target, so that a bar of height 0 can be selected too. */
export function SelectableBarChart({ bars, height }: { bars: Bar[]; height: number }): ReactElement {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const barRadius = Math.min(6, barWidth / 3);

  return (
    <View onLayout={onLayout} style={{ height: TOP_PADDING + height + AXIS_HEIGHT }}>
      <View
        aria-hidden
        style={[
          styles.plot,
          { height: TOP_PADDING + height + 1, paddingLeft: (columnWidth - barWidth) / 2, borderColor: colors.outline },
        ]}
      >
        {width > 0 && (
          <BarChart
            data={bars.map(({ value, isSelected }) => ({
              value,
              frontColor: isSelected ? colors.primary : colors.primaryMuted,
            }))}
            maxValue={Math.max(1, ...bars.map(({ value }) => value))}
            width={width}
            height={height}
            yAxisExtraHeight={TOP_PADDING}
            barWidth={barWidth}
            spacing={columnWidth - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={barRadius}
            barBorderTopRightRadius={barRadius}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            disableScroll
            disablePress
          />
        )}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map((bar) => (
          <Pressable
            key={bar.accessibleLabel}
            role="button"
            aria-label={bar.accessibleLabel}
            aria-selected={bar.isSelected}
            onPress={bar.onPress}
            style={styles.column}
          >
            <View style={styles.axisLabel}>
              <AppText
                size="caption"
                font={bar.isSelected ? 'medium' : 'regular'}
                color={bar.isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.15}
              >
                {bar.axisLabel}
              </AppText>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderBottomWidth: 1, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  axisLabel: { width: AXIS_LABEL_WIDTH, pointerEvents: 'none' },
});
