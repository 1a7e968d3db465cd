import { skipToken } from '@reduxjs/toolkit/query';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FilterPill } from '@/components/buttons/FilterPill';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { QueryContent } from '@/components/feedback/QueryContent';
import { IconCircle } from '@/components/icons/IconCircle';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { RadioRow } from '@/components/lists/RadioRow';
import { AppText } from '@/components/text/AppText';
import { SITE_ICONS } from '@/constants/icons';
import { formatAmount, formatNumber, joinPhrases, preventWrapping } from '@/domain/format';
import { useAction } from '@/hooks/useAction';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { selectCurrency, selectCurrentSite, selectIsAdmin, selectSites } from '@/store/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sitesApi } from '@/store/sitesApi';
import { dismissToast } from '@/store/toastSlice';
import { Sheet } from './Sheet';

const ROW_HEIGHT = 60;

/** The current site's name, which opens a sheet of the user's sites when there are several. */
export function SiteSwitcher(): ReactElement {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const currentSite = useAppSelector(selectCurrentSite);
  const openSiteCount = useAppSelector(selectSites).filter((site) => !site.isArchived).length;
  const isAdmin = useAppSelector(selectIsAdmin);
  const currency = useAppSelector(selectCurrency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useScreenQuery(sitesApi.useListSiteSummariesQuery, isSheetOpen ? undefined : skipToken);
  const [switchSite] = sitesApi.useSwitchSiteMutation();

  const selectSite = useAction((siteId: string) => {
    setIsSheetOpen(false);
    dispatch(dismissToast());
    return switchSite({ siteId }).unwrap();
  });

  function openSites(): void {
    setIsSheetOpen(false);
    router.navigate('/sites');
  }

  if (openSiteCount === 1) {
    return (
      <AppText color="textMuted" numberOfLines={1} style={layoutStyles.shrink}>
        {currentSite.name}
      </AppText>
    );
  }
  return (
    <>
      <FilterPill
        opensSheet
        icon={SITE_ICONS[currentSite.siteType]}
        label={currentSite.name}
        accessibleLabel={`Current site: ${currentSite.name}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Sites" onClose={() => setIsSheetOpen(false)}>
          <QueryContent isInline query={query} skeletonHeights={[openSiteCount * ROW_HEIGHT]}>
            {(summaries) => (
              <Card>
                {summaries
                  .filter(({ site }) => !site.isArchived)
                  .map(({ site, activeCount, todayIncome }) => (
                    <RadioRow
                      key={site.id}
                      title={site.name}
                      subtitle={joinPhrases(
                        `${formatNumber(activeCount)} parked`,
                        preventWrapping(`${formatAmount(todayIncome, currency)} today`),
                      )}
                      leading={
                        <IconCircle
                          icon={SITE_ICONS[site.siteType]}
                          tone={site.id === currentSite.id ? 'primary' : 'neutral'}
                        />
                      }
                      isChecked={site.id === currentSite.id}
                      onPress={() => selectSite.run(site.id)}
                    />
                  ))}
              </Card>
            )}
          </QueryContent>
          {isAdmin && (
            <PillButton
              variant="outlined"
              icon="map-marker-multiple-outline"
              label="Manage sites"
              onPress={openSites}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
