import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/HeroCard';
import { formatCount } from '../../../domain/formatCount';
import { getSiteDate } from '../../../domain/siteTime';
import { isOverdue } from '../../../domain/taskTiming';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useGetTimezone } from '../../../hooks/useGetTimezone';
import type { LocalTask } from '../../../redux/records/types';
import { spacing } from '../../../theme/metrics';

interface Props {
  /** The user's unfinished tasks, most urgent first. Without any, nothing is rendered. */
  tasks: readonly LocalTask[];
}

/** The hero card while no task is in progress. */
export function WorkloadHero({ tasks }: Props) {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const getTimezone = useGetTimezone();
  const [nextTask] = tasks;
  if (!nextTask) {
    return null;
  }

  const urgentCount = tasks.filter(task => task.priority === 'urgent').length;
  const overdueCount = tasks.filter(task =>
    isOverdue(task, getSiteDate(nowMs, getTimezone(task.site_id))),
  ).length;
  const highlights = [
    urgentCount > 0 && `${urgentCount} urgent`,
    overdueCount > 0 && `${overdueCount} overdue`,
  ];

  return (
    <HeroCard>
      <View accessible style={styles.titles}>
        <AppText variant="secondary" color="onHero">
          Nothing in progress
        </AppText>
        <AppText variant="heading" color="onHero">
          {formatCount(tasks.length, 'task')} to do
        </AppText>
        <AppText variant="bodyStrong" color="onHero">
          {highlights.filter(Boolean).join(' · ') || 'Nothing urgent or overdue'}
        </AppText>
      </View>
      <Button
        variant="onHero"
        label="Open next task"
        style={styles.action}
        onPress={() => navigation.navigate('TaskDetail', { taskId: nextTask.id })}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  action: { alignSelf: 'flex-start', minWidth: '76%', marginTop: spacing.xs },
});
