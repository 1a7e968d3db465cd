import { type ReactElement, useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatchState } from '@/components/feedback/NoMatchState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Skeleton } from '@/components/feedback/Skeleton';
import { DateRangePill } from '@/components/inputs/DateRangePill';
import { OptionPill } from '@/components/inputs/OptionPill';
import { SearchField } from '@/components/inputs/SearchField';
import { PillRow } from '@/components/layout/PillRow';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { HistoryItem } from '@/components/lists/HistoryItem';
import { ScreenList } from '@/components/lists/ScreenList';
import { type Option, VEHICLE_OPTIONS } from '@/constants/options';
import { type DateSelection, resolveDateSelection } from '@/domain/dateRange';
import type { VehicleType } from '@/domain/vehicle';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useHistory } from '@/hooks/useHistory';
import { useSiteFilter } from '@/hooks/useSiteFilter';

const TYPE_OPTIONS: Option<VehicleType | null>[] = [
  { value: null, label: 'All types', icon: 'shape-outline' },
  ...VEHICLE_OPTIONS,
];

export default function HistoryScreen(): ReactElement {
  const now = useCurrentMinute();
  const { siteIds, hasChoice, pillProps } = useSiteFilter({ currentSiteLabel: 'This site' });
  const [searchText, setSearchText] = useState('');
  const [dates, setDates] = useState<DateSelection>('all');
  const [vehicleType, setVehicleType] = useState<VehicleType | null>(null);
  const input = { siteIds, range: resolveDateSelection(dates, now), vehicleType, searchText };
  const history = useHistory(input);

  const isFiltered = searchText !== '' || dates !== 'all' || vehicleType !== null;
  const hasNothingToFilter = !isFiltered && !hasChoice && history.isCurrent && history.data?.length === 0;

  function clearFilters(): void {
    setSearchText('');
    setDates('all');
    setVehicleType(null);
  }

  const emptyState = isFiltered ? (
    <NoMatchState title="No vehicle matches" onClearFilters={clearFilters} />
  ) : (
    <EmptyState
      icon="history"
      title="No completed vehicles yet"
      message="Every vehicle that leaves will be listed here."
    />
  );

  return (
    <Screen isTab hasList header={<TabHeader title="History" />}>
      {!hasNothingToFilter && (
        <>
          <SearchField value={searchText} onChangeText={setSearchText} />
          <PillRow>
            <DateRangePill value={dates} now={now} onChange={setDates} />
            <OptionPill label="Vehicle type" options={TYPE_OPTIONS} value={vehicleType} onChange={setVehicleType} />
            {hasChoice && <OptionPill label="Site" {...pillProps} />}
          </PillRow>
        </>
      )}
      <QueryContent query={history}>
        {(rows) => (
          <ScreenList
            filterKey={JSON.stringify(input)}
            data={rows}
            keyExtractor={({ session }) => session.id}
            renderItem={({ item }) => (
              <HistoryItem {...item} now={now} searchText={searchText} showsSiteName={siteIds.length > 1} />
            )}
            onEndReached={history.loadNextPage}
            ListEmptyComponent={emptyState}
            ListFooterComponent={history.hasNextPage ? <Skeleton heights={[60]} /> : null}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
