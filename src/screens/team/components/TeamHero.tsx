import { AppText } from '../../../components/ui/AppText';
import { HeroCard } from '../../../components/ui/HeroCard';
import { formatCount } from '../../../domain/formatCount';
import { formatTimeAgo } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { isWorking, type RosterMember } from '../roster';

interface Props {
  members: readonly RosterMember[];
}

/** How many people are on a task, and when the phone last heard from the server. */
export function TeamHero({ members }: Props) {
  const nowMs = useNow();
  const { lastSyncedAt } = useSyncStatus();
  const workingCount = members.filter(isWorking).length;
  const turbineIds = new Set(
    members.flatMap(member => member.tasksInProgress.map(task => task.turbine_id)),
  );

  return (
    <HeroCard illustration="solid">
      <AppText variant="pageTitle" color="onHero">{`${workingCount} of ${members.length}`}</AppText>
      <AppText variant="cardTitle" color="onHero">
        {workingCount > 0
          ? `working on ${formatCount(turbineIds.size, 'turbine')}`
          : 'working right now'}
      </AppText>
      <AppText variant="secondary" color="onHero">
        {lastSyncedAt ? `Updated ${formatTimeAgo(lastSyncedAt, nowMs)}` : 'Not updated yet'}
      </AppText>
    </HeroCard>
  );
}
