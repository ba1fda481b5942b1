import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/HeroCard';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDueDate, formatDuration, getSiteDate } from '../../../domain/siteTime';
import { calculateWorkDurationMs, isOverdue } from '../../../domain/taskTiming';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useChecklistProgress } from '../../../hooks/useChecklistProgress';
import { useNow } from '../../../hooks/useClock';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import type { LocalTask } from '../../../redux/records/types';
import { spacing } from '../../../theme/metrics';
import { useNextWorkAction } from '../../tasks/useNextWorkAction';

interface Props {
  /** A task in progress. */
  task: LocalTask;
}

export function ActiveTaskHero({ task }: Props) {
  const navigation = useAppNavigation();
  const nowMs = useNow();
  const today = getSiteDate(nowMs, useSiteTimezone(task.site_id));
  const turbine = useCachedRecord('turbine', task.turbine_id);
  const progress = useChecklistProgress(task);
  const workAction = useNextWorkAction(task);

  const openTask = () => navigation.navigate('TaskDetail', { taskId: task.id });
  const detail = progress
    ? `${progress.answeredCount} of ${progress.itemCount} checks done`
    : formatDueDate(task.due_date, today);

  return (
    <HeroCard>
      <Touchable accessibilityHint="Opens the task" onPress={openTask} style={styles.titles}>
        <AppText variant="secondary" color="onHero">
          In progress · {formatDuration(calculateWorkDurationMs(task, nowMs))}
          {isOverdue(task, today) && ' · Overdue'}
        </AppText>
        <AppText variant="heading" color="onHero" numberOfLines={2}>
          {task.title}
        </AppText>
        <AppText variant="bodyStrong" color="onHero">
          {turbine?.tag} · {detail}
        </AppText>
      </Touchable>
      <View style={styles.action}>
        {progress && (
          <ProgressBar
            tone="onHero"
            label="Checklist progress"
            fraction={progress.answeredCount / progress.itemCount}
          />
        )}
        <Button variant="onHero" {...(workAction ?? { label: 'Finish up', onPress: openTask })} />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  action: { alignSelf: 'flex-start', minWidth: '76%', marginTop: spacing.xs, gap: spacing.md },
});
