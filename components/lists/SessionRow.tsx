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
        <Row gap={0} style={[layoutStyles.spread, styles.plateLine]}>
          <PlateText plate={session.plate} searchText={searchText} />
          {amount}
        </Row>
        <Row gap={SPACING.small}>
          <AppText size="label" color="textMuted" numberOfLines={3} style={layoutStyles.fill}>
            {subtitle}
          </AppText>
          {annotation}
        </Row>
      </View>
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
  plateLine: { columnGap: SPACING.small },
});
