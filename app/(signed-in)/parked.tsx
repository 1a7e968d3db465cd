import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { RoundButton } from '@/components/buttons/RoundButton';
import { VoidSelectionFooter } from '@/components/buttons/VoidSelectionFooter';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatchState } from '@/components/feedback/NoMatchState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { type ActiveFilter, ActiveFilterPills, filterActiveSessions } from '@/components/inputs/ActiveFilterPills';
import { SearchField } from '@/components/inputs/SearchField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActiveSessionRow } from '@/components/lists/ActiveSessionRow';
import { CardListItem } from '@/components/lists/CardListItem';
import { ScreenList } from '@/components/lists/ScreenList';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSelection } from '@/hooks/useSelection';
import { selectCurrentSite, selectIsAdmin } from '@/store/accountSlice';
import { gateApi } from '@/store/gateApi';
import { useAppSelector } from '@/store/hooks';

export default function ActiveListScreen(): ReactElement {
  const router = useRouter();
  const site = useAppSelector(selectCurrentSite);
  const isAdmin = useAppSelector(selectIsAdmin);
  const now = useCurrentMinute();
  const selection = useSelection();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ActiveFilter>('all');
  const query = useScreenQuery(gateApi.useListActiveSessionsQuery, { siteId: site.id, searchText }, site.id);

  const matchingSessions = query.data?.sessions ?? [];
  const sessions = filterActiveSessions(matchingSessions, filter, now);
  const isFiltered = searchText !== '' || filter !== 'all';
  const hasControls = isFiltered || !query.isCurrent || sessions.length > 0;
  const selectButton = selection.isActive ? (
    <RoundButton icon="close" label="Cancel selection" onPress={selection.endSelection} />
  ) : (
    isAdmin &&
    sessions.length > 0 && (
      <RoundButton
        icon="checkbox-multiple-marked-outline"
        label="Select to void"
        onPress={() => selection.selectIds([])}
      />
    )
  );

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <Screen
      hasList
      header={<ScreenHeader title="Parked now" subtitle={site.name} trailing={selectButton} />}
      footer={selection.isActive && <VoidSelectionFooter sessions={sessions} selection={selection} />}
    >
      {hasControls && <SearchField value={searchText} onChangeText={setSearchText} />}
      <QueryContent query={query}>
        {({ tariffs }) => (
          <>
            {hasControls && (
              <ActiveFilterPills sessions={matchingSessions} now={now} value={filter} onChange={setFilter} />
            )}
            <ScreenList
              filterKey={filter + searchText}
              data={sessions}
              ListEmptyComponent={
                isFiltered ? (
                  <NoMatchState title="No parked vehicle matches" onClearFilters={clearFilters} />
                ) : (
                  <EmptyState
                    icon="parking"
                    title="No vehicles parked"
                    message="Each entry is listed here until it leaves."
                  />
                )
              }
              renderItem={({ item: session, index }) => (
                <CardListItem isFirst={index === 0} isLast={index === sessions.length - 1}>
                  <ActiveSessionRow
                    session={session}
                    tariffs={tariffs}
                    now={now}
                    searchText={searchText}
                    isChecked={selection.isActive ? selection.isSelected(session.id) : undefined}
                    onPress={() =>
                      selection.isActive ? selection.toggleId(session.id) : router.navigate(`/checkout/${session.id}`)
                    }
                  />
                </CardListItem>
              )}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
