import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/feedback/Badge';
import { AppIcon } from '@/components/icons/AppIcon';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/text/AppText';
import { PlateBadge } from '@/components/text/PlateBadge';
import { VEHICLE_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import type { CheckoutQuote } from '@/domain/checkoutQuote';
import { formatDuration, formatShortDateTime, formatTime, joinPhrases } from '@/domain/format';
import { isOvernight } from '@/domain/session';
import { VEHICLE_LABELS } from '@/domain/vehicle';
import { useIsCompact } from '@/hooks/useIsCompact';
import { selectSites } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { CardFields } from './CardFields';
import { GradientCard } from './GradientCard';
import { Perforation } from './Perforation';

export function CheckoutCard({ quote }: { quote: CheckoutQuote }): ReactElement {
  const { session } = quote;
  const site = useAppSelector(selectSites).find(({ id }) => id === session.siteId);
  const isCompact = useIsCompact();
  const summary = joinPhrases(VEHICLE_LABELS[session.vehicleType].singular, session.ticketCode);
  const exitTime = new Date(quote.exitAt);
  return (
    <GradientCard vehicleType={session.vehicleType}>
      <Row gap={SPACING.small} style={layoutStyles.spread}>
        <PlateBadge plate={session.plate} />
        {isOvernight(session.entryAt, exitTime) && <Badge tone="warning" label="Overnight" />}
      </Row>
      <Row gap={SPACING.small} style={styles.summary}>
        <AppIcon name={VEHICLE_ICONS[session.vehicleType]} size={20} color="white" />
        <AppText size="label" color="white" style={layoutStyles.fill}>
          {site && !isCompact ? joinPhrases(summary, site.name) : summary}
        </AppText>
      </Row>
      <Perforation />
      <CardFields
        fields={[
          { label: 'Entry', value: formatShortDateTime(session.entryAt, exitTime) },
          { label: 'Exit', value: formatTime(quote.exitAt) },
          { label: 'Duration', value: formatDuration(quote.durationMinutes) },
        ]}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: SPACING.small },
});
