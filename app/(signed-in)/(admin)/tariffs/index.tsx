import type { ReactElement } from 'react';
import { TariffCard } from '@/components/cards/TariffCard';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { VEHICLE_TYPES } from '@/domain/vehicle';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppSelector } from '@/store/hooks';

export default function TariffsScreen(): ReactElement {
  const site = useAppSelector(selectCurrentSite);
  const query = useScreenQuery(gateApi.useGetGateOverviewQuery, { siteId: site.id });
  return (
    <Screen header={<ScreenHeader title="Tariffs" subtitle={site.name} />}>
      <QueryContent query={query} skeletonHeights={[232, 232]}>
        {({ tariffs }) =>
          VEHICLE_TYPES.map((vehicleType) => <TariffCard key={vehicleType} tariff={tariffs[vehicleType]} />)
        }
      </QueryContent>
    </Screen>
  );
}
