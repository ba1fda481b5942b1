import { weakMapMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo } from 'react';

import { getSiteDate } from '../../domain/siteTime';
import { hasStatusChangedToday } from '../../domain/taskTiming';
import { isFinalStatus } from '../../domain/taskTransitions';
import { useNow } from '../../hooks/useClock';
import { useGetTimezone } from '../../hooks/useGetTimezone';
import { useAllRecords, useCurrentRecords } from '../../hooks/useRecords';
import { useReferenceLookup } from '../../hooks/useReferenceData';
import {
  filterTasks,
  includesPastTasks,
  type DispatchFilters,
  type FilterContext,
} from './dispatchFilters';
import { buildDispatchSections } from './dispatchSections';

/** Returns the sections that `currentFilters` select, and a counter of unfinished tasks. */
export function useDispatchBoard(currentFilters: DispatchFilters) {
  // Searching 90 days of tasks must not delay the keystroke that started it.
  const filters = useDeferredValue(currentFilters);
  const currentTasks = useCurrentRecords('task');
  const allTasks = useAllRecords('task');
  const { turbines, people } = useReferenceLookup();
  const getTimezone = useGetTimezone();
  const nowMs = useNow();

  const context = useMemo<FilterContext>(
    () => ({
      turbines,
      people,
      getToday: weakMapMemoize((siteId: string) => getSiteDate(nowMs, getTimezone(siteId))),
    }),
    [turbines, people, getTimezone, nowMs],
  );

  const sections = useMemo(() => {
    const tasks = includesPastTasks(filters)
      ? allTasks
      : currentTasks.filter(
          task =>
            !isFinalStatus(task.status) ||
            hasStatusChangedToday(task, getTimezone(task.site_id), nowMs),
        );
    return buildDispatchSections(
      filterTasks(tasks, filters, context),
      nowMs,
      context.getToday,
      people,
    );
  }, [allTasks, currentTasks, filters, context, getTimezone, nowMs, people]);

  const countTasks = (countFilters: DispatchFilters) =>
    filterTasks(currentTasks, countFilters, context).length;
  return { sections, countTasks };
}
