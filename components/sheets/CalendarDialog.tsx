import { parseISO, subMonths } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PillButton } from '@/components/buttons/PillButton';
import { RoundButton } from '@/components/buttons/RoundButton';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { type DateRange, formatDateRange, toDateRange } from '@/domain/dateRange';
import { useColors } from '@/hooks/useColors';
import { useIsCompact } from '@/hooks/useIsCompact';
import { ModalLayer } from './ModalLayer';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

interface CalendarDialogProps {
  initialRange: DateRange | null;
  now: Date;
  onChange(range: DateRange): void;
  onClose(): void;
}

/** Fills the window, because the calendar's own scrolling would conflict with a sheet's drag gesture. */
export function CalendarDialog({ initialRange, now, onChange, onClose }: CalendarDialogProps): ReactElement {
  const colors = useColors();
  const [{ startDate, endDate }, setDates] = useState<{ startDate?: Date; endDate?: Date }>(
    initialRange ? { startDate: parseISO(initialRange.firstDate), endDate: parseISO(initialRange.lastDate) } : {},
  );
  const range = startDate && toDateRange(startDate, endDate ?? startDate);
  // A tall phone shows two months, and the one after `now` has no day to pick.
  const initialMonth = useIsCompact() ? now : subMonths(now, 1);

  function applyRange(): void {
    if (range) onChange(range);
    onClose();
  }

  return (
    <ModalLayer onRequestClose={onClose}>
      <SafeAreaView style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
        <Row style={styles.bar}>
          <RoundButton icon="close" label="Close" onPress={onClose} />
          <View style={layoutStyles.fill}>
            <AppText role="heading" size="heading" font="bold">
              Pick dates
            </AppText>
            <AppText size="label" color="textMuted">
              Tap the first day, then the last
            </AppText>
          </View>
        </Row>
        <Calendar
          startWeekOnMonday
          locale={LOCALE}
          mode="range"
          startDate={startDate}
          endDate={endDate}
          date={initialMonth}
          validRange={{ endDate: now }}
          onChange={setDates}
        />
        <View style={styles.bar}>
          <PillButton
            label={range ? `Show ${formatDateRange(range)}` : 'Show dates'}
            isDisabled={!range}
            onPress={applyRange}
          />
        </View>
      </SafeAreaView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
});
