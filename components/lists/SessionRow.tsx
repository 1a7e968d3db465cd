import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { CheckboxIcon } from '@/components/icons/CheckboxIcon';
import { IconCircle } from '@/components/icons/IconCircle';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { PlateText } from '@/components/text/PlateText';
import { VEHICLE_TONES } from '@/constants/colors';
import { VEHICLE_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import type { ParkingSession } from '@/domain/session';
import { VEHICLE_LABELS } from '@/domain/vehicle';
import { useIsCompact } from '@/hooks/useIsCompact';

interface SessionRowProps {
  session: ParkingSession;
  subtitle: string;
  /** Shown beside the plate. */
  amount: ReactNode;
  /** Shown beside the subtitle. */
  annotation?: ReactNode;
  searchText?: string;
  /** Defined while the list is in selection mode. */
  isChecked?: boolean;
  onPress(): void;
}

export function SessionRow({
  session,
  subtitle,
  amount,
  annotation,
  searchText,
  isChecked,
  onPress,
}: SessionRowProps): ReactElement {
  const { vehicleType } = session;
  // On a small phone the subtitle needs the width under the amount.
  const isAmountCentered = !useIsCompact() && !annotation;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      accessibilityHint={VEHICLE_LABELS[vehicleType].singular}
      onPress={onPress}
      style={styles.row}
    >
      {isChecked === undefined ? (
        <IconCircle icon={VEHICLE_ICONS[vehicleType]} tone={VEHICLE_TONES[vehicleType]} />
      ) : (
        <View style={styles.checkbox}>
          <CheckboxIcon isChecked={isChecked} />
        </View>
      )}
      <View style={layoutStyles.fill}>
        <Row gap={0} style={[layoutStyles.spread, styles.line]}>
          <PlateText plate={session.plate} searchText={searchText} />
          {!isAmountCentered && amount}
        </Row>
        <Row gap={0} style={[layoutStyles.spread, styles.line]}>
          <AppText size="label" color="textMuted" numberOfLines={4} style={styles.subtitle}>
            {subtitle}
          </AppText>
          {annotation}
        </Row>
      </View>
      {isAmountCentered && amount}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: 10,
  },
  checkbox: { padding: SPACING.small },
  line: { columnGap: SPACING.small },
  // An annotation wider than the rest of the line wraps under the subtitle.
  subtitle: { flexGrow: 1, flexBasis: '65%' },
});
