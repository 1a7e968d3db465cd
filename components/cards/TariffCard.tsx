import type { ReactElement } from 'react';
import { IconCircle } from '@/components/icons/IconCircle';
import { DetailRow } from '@/components/lists/DetailRow';
import { LinkRow } from '@/components/lists/LinkRow';
import { VEHICLE_TONES } from '@/constants/colors';
import { VEHICLE_ICONS } from '@/constants/icons';
import { formatAmount, formatDuration } from '@/domain/format';
import type { DetailField } from '@/domain/receipt';
import type { Tariff } from '@/domain/tariff';
import { VEHICLE_LABELS } from '@/domain/vehicle';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { Card } from './Card';

function listPriceFields(tariff: Tariff, currency: string): DetailField[] {
  if (tariff.mode === 'flat') return [{ label: 'Any stay', value: formatAmount(tariff.flatAmount, currency) }];
  return [
    { label: `First ${formatDuration(tariff.firstMinutes)}`, value: formatAmount(tariff.firstAmount, currency) },
    { label: `Each next ${formatDuration(tariff.nextMinutes)}`, value: formatAmount(tariff.nextAmount, currency) },
    { label: 'Daily cap', value: tariff.dailyCap === null ? 'None' : formatAmount(tariff.dailyCap, currency) },
  ];
}

export function TariffCard({ tariff }: { tariff: Tariff }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const { vehicleType } = tariff;
  return (
    <Card>
      <LinkRow
        href={`/tariffs/${vehicleType}`}
        title={VEHICLE_LABELS[vehicleType].singular}
        subtitle={tariff.mode === 'flat' ? 'Flat' : 'Progressive'}
        value="Edit"
        leading={<IconCircle icon={VEHICLE_ICONS[vehicleType]} tone={VEHICLE_TONES[vehicleType]} />}
      />
      {listPriceFields(tariff, currency).map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
      <DetailRow label="Grace period" value={formatDuration(tariff.graceMinutes)} />
    </Card>
  );
}
