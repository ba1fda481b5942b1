import { useMemo } from 'react';

import { PinnedNotices } from '../../components/notices/PinnedNotices';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SessionExpiryWarning } from '../../components/SessionExpiryWarning';
import { SyncBadge } from '../../components/SyncBadge';
import { TaskListPage } from '../../components/tasks/TaskListPage';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabHeader } from '../../components/ui/TabHeader';
import { useIsNarrowWindow } from '../../components/ui/useIsNarrowWindow';
import { formatCount } from '../../domain/formatCount';
import { formatLongDate, formatShortDate, getSiteDate } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useGetTimezone } from '../../hooks/useGetTimezone';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useSites, useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import { ActiveTaskHero } from './components/ActiveTaskHero';
import { AddRecordButton } from './components/AddRecordButton';
import { ShortcutTiles } from './components/ShortcutTiles';
import { WorkloadHero } from './components/WorkloadHero';
import { buildTodayPlan } from './todayPlan';
import { useRefreshOnFocus } from './useRefreshOnFocus';

export function TodayScreen() {
  useRefreshOnFocus();
  const user = useCurrentUser();
  const nowMs = useNow();
  const sites = useSites();
  const today = getSiteDate(nowMs, useSiteTimezone());
  const getTimezone = useGetTimezone();
  const tasks = useCurrentRecords('task');
  const { activeTask, openTasks, sections } = useMemo(
    () => buildTodayPlan(tasks, user, nowMs, getTimezone),
    [tasks, user, nowMs, getTimezone],
  );
  const dateLabel = useIsNarrowWindow() ? formatShortDate(today, today) : formatLongDate(today);
  const siteLabel = sites.length > 1 ? formatCount(sites.length, 'site') : sites[0]?.name;

  return (
    <TaskListPage
      header={
        <TabHeader title="Today" overline={[dateLabel, siteLabel].filter(Boolean).join(' · ')}>
          <SyncBadge />
          <NotificationBell />
        </TabHeader>
      }
      summary={
        <>
          <PinnedNotices />
          <SessionExpiryWarning />
          <OfflineBanner />
          {activeTask ? <ActiveTaskHero task={activeTask} /> : <WorkloadHero tasks={openTasks} />}
          <ShortcutTiles />
        </>
      }
      sections={sections}
      showsSites={sites.length > 1}
      emptyState={
        <EmptyState
          title={activeTask ? 'Nothing else waiting' : 'No tasks for you'}
          message="New work appears here as soon as it’s assigned."
        />
      }
      addButton={<AddRecordButton turbineId={activeTask?.turbine_id} />}
    />
  );
}
