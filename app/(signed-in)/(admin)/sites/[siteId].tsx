import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { SiteActions } from '@/components/forms/SiteActions';
import { SiteFields } from '@/components/forms/SiteFields';
import { HelpText } from '@/components/text/HelpText';
import { siteFormSchema, toSiteFormValues } from '@/domain/siteForm';
import { useEditForm } from '@/hooks/useEditForm';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { SiteUsage } from '@/services/sites';
import { sitesApi } from '@/store/sitesApi';

const TITLE = 'Edit site';

function EditSiteForm({ usage }: { usage: SiteUsage }): ReactElement {
  const [updateSite] = sitesApi.useUpdateSiteMutation();
  const form = useEditForm({
    schema: siteFormSchema,
    initialValues: toSiteFormValues(usage.site),
    save: (values) => updateSite({ ...values, siteId: usage.site.id }),
    savedTitle: 'Site saved',
  });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={usage.site.isArchived ? 'Archived' : undefined}
      submitLabel="Save site"
    >
      <SiteFields form={form}>
        <HelpText>The type sets the icon. Changing it keeps the tariffs.</HelpText>
      </SiteFields>
      <SiteActions usage={usage} hasUnsavedChanges={form.isDirty} onDone={form.finishEditing} />
    </FormScreen>
  );
}

export default function EditSiteScreen(): ReactElement {
  const { siteId } = useLocalSearchParams<{ siteId: string }>();
  const query = useScreenQuery(sitesApi.useGetSiteUsageQuery, { siteId });
  return (
    <FormLoader title={TITLE} query={query}>
      {(usage) => <EditSiteForm usage={usage} />}
    </FormLoader>
  );
}
