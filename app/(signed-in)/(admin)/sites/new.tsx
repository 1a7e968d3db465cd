import type { ReactElement } from 'react';
import { Card } from '@/components/cards/Card';
import { FormScreen } from '@/components/forms/FormScreen';
import { SiteFields } from '@/components/forms/SiteFields';
import { DetailRow } from '@/components/lists/DetailRow';
import { SectionLabel } from '@/components/text/SectionLabel';
import { DEFAULT_TARIFFS } from '@/domain/defaultTariffs';
import { formatStartingPrice } from '@/domain/feeLabels';
import { formatDuration } from '@/domain/format';
import { DEFAULT_SITE_DETAILS } from '@/domain/site';
import { siteFormSchema, toSiteFormValues } from '@/domain/siteForm';
import { useEditForm } from '@/hooks/useEditForm';
import { selectCurrency } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { sitesApi } from '@/store/sitesApi';

export default function NewSiteScreen(): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const [createSite] = sitesApi.useCreateSiteMutation();
  const form = useEditForm({
    schema: siteFormSchema,
    initialValues: toSiteFormValues({ ...DEFAULT_SITE_DETAILS, name: '' }),
    save: createSite,
    savedTitle: 'Site added',
  });
  const { motorcycle, car } = DEFAULT_TARIFFS[form.values.siteType];

  return (
    <FormScreen form={form} title="New site" submitLabel="Save site">
      <SiteFields form={form}>
        <SectionLabel>Starting tariffs</SectionLabel>
        <Card>
          <DetailRow label="Motorcycle" value={formatStartingPrice(motorcycle, currency)} />
          <DetailRow label="Car" value={formatStartingPrice(car, currency)} />
          <DetailRow label="Grace period" value={formatDuration(car.graceMinutes)} />
        </Card>
      </SiteFields>
    </FormScreen>
  );
}
