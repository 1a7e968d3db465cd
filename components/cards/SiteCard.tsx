import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/icons/AppIcon';
import { IconCircle } from '@/components/icons/IconCircle';
import { Row } from '@/components/layout/Row';
import { LinkRow } from '@/components/lists/LinkRow';
import { AppText } from '@/components/text/AppText';
import { SITE_ICONS, VEHICLE_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { formatStartingPrice } from '@/domain/feeLabels';
import { formatNumber } from '@/domain/format';
import { SITE_TYPE_LABELS } from '@/domain/site';
import { VEHICLE_LABELS, VEHICLE_TYPES } from '@/domain/vehicle';
import type { SiteSummary } from '@/services/sites';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { Card } from './Card';

export function SiteCard({ site, tariffs, activeCount }: SiteSummary): ReactElement {
  const currency = useAppSelector(selectCurrency);
  return (
    <Card>
      <LinkRow
        href={`/sites/${site.id}`}
        title={site.name}
        subtitle={`${SITE_TYPE_LABELS[site.siteType]} · ${formatNumber(activeCount)} parked`}
        leading={<IconCircle icon={SITE_ICONS[site.siteType]} />}
      />
      <Row gap={6} style={styles.prices}>
        {VEHICLE_TYPES.map((vehicleType) => (
          <Row
            key={vehicleType}
            accessible
            accessibilityHint={VEHICLE_LABELS[vehicleType].plural}
            gap={6}
            style={styles.price}
          >
            <AppIcon name={VEHICLE_ICONS[vehicleType]} size={20} color="textMuted" />
            <AppText size="label">{formatStartingPrice(tariffs[vehicleType], currency)}</AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  prices: { flexWrap: 'wrap', paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
  price: { minWidth: '48%' },
});
