import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/buttons/LinkButton';
import { AppIcon } from '@/components/icons/AppIcon';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { PlateText } from '@/components/text/PlateText';
import { formatShortDateTime } from '@/domain/format';
import type { ParkingSession } from '@/domain/session';

export function LastEntry({ session, now }: { session: ParkingSession; now: Date }): ReactElement {
  const router = useRouter();
  const isActive = session.status === 'active';
  return (
    <Row gap={8} style={styles.row}>
      <AppIcon name="check-circle-outline" size={20} color="textMuted" />
      <View accessible aria-live="polite" style={styles.text}>
        <AppText size="label" color="textMuted">
          {'Last entry '}
          <PlateText plate={session.plate} size="label" />
          {` at ${formatShortDateTime(session.entryAt, now)}`}
        </AppText>
      </View>
      <LinkButton
        label={isActive ? 'Ticket' : 'Receipt'}
        onPress={() => router.navigate(`/${isActive ? 'ticket' : 'receipt'}/${session.id}`)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -8, paddingHorizontal: 4 },
  text: { flex: 1, paddingVertical: 4 },
});
