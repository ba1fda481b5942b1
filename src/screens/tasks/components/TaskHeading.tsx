import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet, View } from 'react-native';

import { OVERDUE_APPEARANCE } from '../../../components/tasks/describeTaskRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Inline } from '../../../components/ui/Inline';
import { formatDueDate, getSiteDate } from '../../../domain/siteTime';
import { isOverdue } from '../../../domain/taskTiming';
import { useNow } from '../../../hooks/useClock';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import type { LocalTask } from '../../../redux/records/types';
import { taskPriorityAppearances, taskStatusAppearances } from '../../../theme/appearances';
import { spacing } from '../../../theme/metrics';

interface Props {
  task: LocalTask;
}

export function TaskHeading({ task }: Props) {
  const today = getSiteDate(useNow(), useSiteTimezone(task.site_id));
  return (
    <View style={styles.heading}>
      <Inline>
        <Badge {...taskStatusAppearances[task.status]} />
        <Badge {...taskPriorityAppearances[task.priority]} />
        <Badge icon={Calendar} label={formatDueDate(task.due_date, today)} />
        {isOverdue(task, today) && <Badge {...OVERDUE_APPEARANCE} />}
      </Inline>
      <AppText role="heading" variant="heading">
        {task.title}
      </AppText>
      {task.description !== '' && <AppText selectable>{task.description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
