import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { PlateBadge } from '@/components/text/PlateBadge';
import { LIGHT_COLORS, VEHICLE_TONES } from '@/constants/colors';
import { SITE_ICONS } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatDateTime } from '@/domain/format';
import { formatQrPayload } from '@/domain/qrPayload';
import type { SessionDetail } from '@/domain/session';
import { VEHICLE_LABELS } from '@/domain/vehicle';
import { useIsCompact } from '@/hooks/useIsCompact';
import { CardFields } from './CardFields';
import { GradientCard } from './GradientCard';
import { Perforation } from './Perforation';

/** A payload with a UUID needs 33 modules a side, and a scanner needs 4 blank modules around them. */
const QUIET_ZONE_RATIO = 4 / 33;

export function TicketCard({ detail: { session, site } }: { detail: SessionDetail }): ReactElement {
  const isCompact = useIsCompact();
  const qrSize = isCompact ? 132 : 198;
  return (
    <GradientCard vehicleType={session.vehicleType}>
      {isCompact ? (
        <AppText font="medium" color="white" align="center">
          {site.name}
        </AppText>
      ) : (
        <Row>
          <Avatar.Icon
            icon={SITE_ICONS[site.siteType]}
            size={40}
            color={LIGHT_COLORS[VEHICLE_TONES[session.vehicleType]]}
            style={styles.siteIcon}
          />
          <View style={layoutStyles.fill}>
            <AppText font="medium" color="white">
              {site.name}
            </AppText>
            <AppText size="label" color="white">
              Parking ticket
            </AppText>
          </View>
        </Row>
      )}
      <View style={[styles.qrTile, isCompact && styles.compactQrTile]}>
        <View accessible role="img" aria-label="Ticket QR code" style={{ padding: qrSize * QUIET_ZONE_RATIO }}>
          <QRCode value={formatQrPayload(session)} size={qrSize} />
        </View>
        <AppText
          size={isCompact ? 'body' : 'heading'}
          font="mono"
          color="black"
          style={[styles.ticketCode, isCompact && styles.compactMargin]}
        >
          {session.ticketCode}
        </AppText>
      </View>
      <Perforation />
      <View style={[styles.plate, isCompact && styles.compactMargin]}>
        <PlateBadge plate={session.plate} />
      </View>
      <CardFields
        fields={[
          { label: 'Vehicle', value: VEHICLE_LABELS[session.vehicleType].singular },
          { label: 'Entry', value: formatDateTime(session.entryAt) },
        ]}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  siteIcon: { backgroundColor: LIGHT_COLORS.white },
  qrTile: {
    alignSelf: 'center',
    alignItems: 'center',
    marginTop: 14,
    marginBottom: 4,
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.white,
  },
  ticketCode: { marginBottom: 10, letterSpacing: 3 },
  plate: { alignItems: 'center', marginBottom: SPACING.gap },
  compactQrTile: { marginTop: 4, marginBottom: 0 },
  compactMargin: { marginBottom: 4 },
});
