import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { PinnedNotices } from '../../components/notices/PinnedNotices';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SessionExpiryWarning } from '../../components/SessionExpiryWarning';
import { SyncBadge } from '../../components/SyncBadge';
import { TaskListPage } from '../../components/tasks/TaskListPage';
import { AddButton } from '../../components/ui/AddButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { NoMatchesState } from '../../components/ui/NoMatchesState';
import { HeaderSearchField } from '../../components/ui/HeaderSearchField';
import { TabHeader } from '../../components/ui/TabHeader';
import { useIsNarrowWindow } from '../../components/ui/useIsNarrowWindow';
import { formatLongDate, getSiteDate } from '../../domain/siteTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useClock';
import { useSites, useSiteTimezone } from '../../hooks/useReferenceData';
import { DispatchCounts } from './components/DispatchCounts';
import { DispatchFilterChips } from './components/DispatchFilterChips';
import { UNFILTERED_BOARD, hasActiveFilters } from './dispatchFilters';
import { useDispatchBoard } from './useDispatchBoard';

export function DispatchBoardScreen() {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowWindow();
  const [filters, setFilters] = useState(UNFILTERED_BOARD);
  const [isSearching, setIsSearching] = useState(false);
  const today = getSiteDate(useNow(), useSiteTimezone(filters.siteId));
  const siteCount = useSites().length;
  const { sections, countTasks } = useDispatchBoard(filters);

  const openEditor = () => navigation.navigate('TaskEditor');

  function toggleSearch() {
    setFilters({ ...filters, searchText: '' });
    setIsSearching(!isSearching);
  }

  return (
    <TaskListPage
      header={
        <>
          <TabHeader title="Dispatch" overline={formatLongDate(today)}>
            {!isNarrow && <SyncBadge />}
            <IconButton
              icon={isSearching ? X : Search}
              label={isSearching ? 'Close search' : 'Search'}
              onPress={toggleSearch}
            />
            <NotificationBell />
          </TabHeader>
          {isSearching && (
            <HeaderSearchField
              autoFocus
              label="Search tasks"
              placeholder="Title, turbine, code or person"
              value={filters.searchText}
              onChangeText={searchText => setFilters({ ...filters, searchText })}
            />
          )}
          <DispatchFilterChips
            filters={filters}
            today={today}
            leading={isNarrow && <SyncBadge />}
            onChange={setFilters}
          />
        </>
      }
      summary={
        <>
          <PinnedNotices />
          <SessionExpiryWarning />
          <OfflineBanner />
          {!isSearching && (
            <DispatchCounts filters={filters} countTasks={countTasks} onChange={setFilters} />
          )}
        </>
      }
      sections={sections}
      showsAssignees
      showsSites={siteCount > 1 && !filters.siteId}
      emptyState={
        hasActiveFilters(filters) ? (
          <NoMatchesState onClear={() => setFilters(UNFILTERED_BOARD)} />
        ) : (
          <EmptyState
            title="No open tasks"
            message="A task reaches the crew’s phones as soon as you dispatch it."
            action={{ label: 'Create a task', onPress: openEditor }}
          />
        )
      }
      addButton={<AddButton label="New task" onPress={openEditor} />}
    />
  );
}
