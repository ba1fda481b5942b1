import { StyleSheet } from 'react-native';

import { ReviewCountButton } from '../../../components/review/ReviewCountButton';
import { Card } from '../../../components/ui/Card';
import { CountButton } from '../../../components/ui/CountButton';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { spacing } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/themes';
import type { DispatchFilters } from '../dispatchFilters';

interface Props {
  filters: DispatchFilters;
  countTasks: (filters: DispatchFilters) => number;
  onChange: (filters: DispatchFilters) => void;
}

type CountDefinition = Pick<DispatchFilters, 'statuses' | 'due'> & {
  label: string;
  color: ColorName;
};

const COUNT_DEFINITIONS: CountDefinition[] = [
  { label: 'Unassigned', color: 'text', statuses: ['new'] },
  { label: 'In progress', color: 'primary', statuses: ['in_progress'] },
  { label: 'Overdue', color: 'danger', statuses: [], due: 'overdue' },
];

/** Each task count toggles the filter that lists exactly the tasks it counts. */
export function DispatchCounts({ filters, countTasks, onChange }: Props) {
  const { isInitialLoad } = useSyncStatus();
  if (isInitialLoad) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {COUNT_DEFINITIONS.map(({ label, color, statuses, due }) => {
        const countFilters = { ...filters, statuses, due };
        const isSelected = filters.due === due && filters.statuses.join() === statuses.join();
        return (
          <CountButton
            key={label}
            label={label}
            color={color}
            count={countTasks(countFilters)}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? { ...filters, statuses: [], due: undefined } : countFilters)
            }
          />
        );
      })}
      <ReviewCountButton siteId={filters.siteId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
});
