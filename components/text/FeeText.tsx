import type { ReactElement } from 'react';
import { Badge } from '@/components/feedback/Badge';
import { formatAmount } from '@/domain/format';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { AppText } from './AppText';

export function FeeText({ fee }: { fee: number }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  return fee === 0 ? (
    <Badge tone="success" label="Free" />
  ) : (
    <AppText font="medium">{formatAmount(fee, currency)}</AppText>
  );
}
