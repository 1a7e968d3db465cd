import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { LatestExits } from '@/components/lists/LatestExits';
import { selectCurrentSite } from '@/store/accountSlice';
import { useAppSelector } from '@/store/hooks';

export default function HistoryScreen(): ReactElement {
  const site = useAppSelector(selectCurrentSite);
  return (
    <Screen isTab header={<TabHeader title="History" />}>
      <LatestExits siteId={site.id} />
    </Screen>
  );
}
