import { useState } from 'react';
import { SITE_ICONS } from '@/constants/icons';
import type { Option } from '@/constants/options';
import { selectCurrentSite, selectSites } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

interface SiteFilter {
  siteIds: string[];
  hasChoice: boolean;
  /** A value is a site's id, or null for all of the user's sites. */
  pillProps: { options: Option<string | null>[]; value: string | null; onChange(siteId: string | null): void };
}

/** Chooses the sites that History or Reports shows, archived ones included. It starts on the current site. */
export function useSiteFilter({ currentSiteLabel }: { currentSiteLabel?: string } = {}): SiteFilter {
  const currentSite = useAppSelector(selectCurrentSite);
  const sites = useAppSelector(selectSites);
  const [choice, setChoice] = useState<{ siteId: string | null; currentSiteId: string }>();
  const isSiteDeleted = Boolean(choice?.siteId) && !sites.some(({ id }) => id === choice?.siteId);
  if (choice && (isSiteDeleted || choice.currentSiteId !== currentSite.id)) setChoice(undefined);
  const value = choice ? choice.siteId : currentSite.id;

  const siteOptions = [currentSite, ...sites.filter(({ id }) => id !== currentSite.id)].map((site) => ({
    value: site.id,
    label: site.isArchived ? `${site.name} (archived)` : site.name,
    pillLabel: site.id === currentSite.id ? currentSiteLabel : undefined,
    icon: SITE_ICONS[site.siteType],
  }));
  return {
    siteIds: value === null ? sites.map(({ id }) => id) : [value],
    hasChoice: sites.length > 1,
    pillProps: {
      options: [...siteOptions, { value: null, label: 'All sites', icon: 'map-marker-multiple-outline' }],
      value,
      onChange: (siteId) => setChoice({ siteId, currentSiteId: currentSite.id }),
    },
  };
}
