import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { SiteCard } from '@/components/cards/SiteCard';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LinkRow } from '@/components/lists/LinkRow';
import { SectionLabel } from '@/components/text/SectionLabel';
import { SITE_ICONS } from '@/constants/icons';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectSites } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { sitesApi } from '@/store/sitesApi';

export default function SitesScreen(): ReactElement {
  const router = useRouter();
  const archivedSites = useAppSelector(selectSites).filter((site) => site.isArchived);
  const query = useScreenQuery(sitesApi.useListSiteSummariesQuery, undefined);

  return (
    <Screen
      header={<ScreenHeader title="Sites" />}
      footer={<PillButton icon="plus" label="Add site" onPress={() => router.navigate('/sites/new')} />}
    >
      <QueryContent query={query} skeletonHeights={[106, 106]}>
        {(summaries) =>
          summaries
            .filter(({ site }) => !site.isArchived)
            .map((summary) => <SiteCard key={summary.site.id} {...summary} />)
        }
      </QueryContent>
      {archivedSites.length > 0 && (
        <>
          <SectionLabel>Archived</SectionLabel>
          <Card>
            {archivedSites.map((site) => (
              <LinkRow key={site.id} href={`/sites/${site.id}`} icon={SITE_ICONS[site.siteType]} title={site.name} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
