import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormLoader } from '@/components/forms/FormLoader';
import { TariffForm } from '@/components/forms/TariffForm';
import { isVehicleType, VEHICLE_LABELS } from '@/domain/vehicle';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectCurrentSite } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppSelector } from '@/store/hooks';

export default function EditTariffScreen(): ReactElement {
  const { vehicleType } = useLocalSearchParams();
  const site = useAppSelector(selectCurrentSite);
  const query = useScreenQuery(gateApi.useGetGateOverviewQuery, { siteId: site.id });

  if (!isVehicleType(vehicleType)) return <Redirect href="/tariffs" />;
  return (
    <FormLoader title={`${VEHICLE_LABELS[vehicleType].singular} tariff`} query={query}>
      {({ tariffs, activeCounts }) => (
        <TariffForm
          key={vehicleType}
          site={site}
          tariff={tariffs[vehicleType]}
          activeCount={activeCounts[vehicleType]}
        />
      )}
    </FormLoader>
  );
}
