import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRefresh } from '../../hooks/useRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import type { LocalTask } from '../../redux/records/types';
import { spacing } from '../../theme/metrics';
import { InitialLoadState } from '../InitialLoadState';
import { ListPage } from '../ui/ListPage';
import type { PageSlots } from '../ui/Page';
import { SectionHeading } from '../ui/SectionHeading';
import { TaskRow } from './TaskRow';
import type { TaskSection } from './taskSections';

interface Props extends PageSlots {
  /** A section without tasks is not shown. */
  sections: readonly TaskSection[];
  /** Scrolls with the list, above the first section. */
  summary: ReactElement;
  /** Shown when the first download has finished and no section has a task. */
  emptyState: ReactElement;
  /** See `TaskRow`. */
  showsAssignees?: boolean;
  showsSites?: boolean;
}

type ListItem = TaskSection | LocalTask;

const isSection = (item: ListItem): item is TaskSection => 'tasks' in item;

/** The page of Today and Dispatch: tasks in sections, and the states of the first download. */
export function TaskListPage({
  sections,
  summary,
  emptyState,
  showsAssignees,
  showsSites,
  ...slots
}: Props) {
  const { isInitialLoad } = useSyncStatus();
  const { refresh } = useRefresh();
  const items = useMemo(
    () =>
      sections.flatMap<ListItem>(section =>
        section.tasks.length > 0 ? [section, ...section.tasks] : [],
      ),
    [sections],
  );

  return (
    <ListPage
      {...slots}
      data={items}
      keyExtractor={item => (isSection(item) ? item.title : item.id)}
      getItemType={item => (isSection(item) ? 'section' : 'task')}
      renderItem={({ item }) =>
        isSection(item) ? (
          <SectionHeading title={item.title} count={item.tasks.length} />
        ) : (
          <TaskRow task={item} showsAssignee={showsAssignees} showsSite={showsSites} />
        )
      }
      ListHeaderComponent={summary}
      ListHeaderComponentStyle={styles.summary}
      ListEmptyComponent={isInitialLoad ? <InitialLoadState subject="Tasks" /> : emptyState}
      onRefresh={refresh}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
