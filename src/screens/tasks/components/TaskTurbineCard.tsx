import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TurbineStatusSheet } from '../../../components/TurbineStatusSheet';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { Inline } from '../../../components/ui/Inline';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { hasStatusChangedToday } from '../../../domain/taskTiming';
import { formatModelAndSerial } from '../../../domain/turbines';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useSite } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalTask } from '../../../redux/records/types';
import { turbineStatusAppearances } from '../../../theme/appearances';
import { spacing } from '../../../theme/metrics';

interface Props {
  task: LocalTask;
}

/** The task's turbine. Once the user has completed the task, it offers to update the status. */
export function TaskTurbineCard({ task }: Props) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const nowMs = useNow();
  const site = useSite(task.site_id);
  const turbine = useCachedRecord('turbine', task.turbine_id);
  const [isChangingStatus, setIsChangingStatus] = useState(false);
  if (!turbine || !site) {
    return null;
  }

  const appearance = turbineStatusAppearances[turbine.status];
  const specification = formatModelAndSerial(turbine);
  const offersStatusUpdate =
    turbine.status !== 'operating' &&
    task.status === 'completed' &&
    task.assignee_id === user.id &&
    hasStatusChangedToday(task, site.timezone, nowMs);

  return (
    <>
      <Card
        onPress={() => navigation.navigate('TurbineDetail', { turbineId: turbine.id })}
        style={styles.card}
      >
        <TurbineTag tag={turbine.tag} />
        <Inline style={styles.content}>
          <View style={styles.titles}>
            <AppText variant="cardTitle">{site.name}</AppText>
            {specification !== '' && <AppText variant="secondary">{specification}</AppText>}
          </View>
          <Badge {...appearance} />
        </Inline>
      </Card>
      {offersStatusUpdate && (
        <Banner
          tone="warning"
          icon={turbineStatusAppearances.operating.icon}
          title={`Is ${turbine.tag} running again?`}
          message={`It’s still marked “${appearance.label}”.`}
          action={{ label: 'Update turbine status', onPress: () => setIsChangingStatus(true) }}
        />
      )}
      <TurbineStatusSheet
        turbine={turbine}
        visible={isChangingStatus}
        onClose={() => setIsChangingStatus(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  content: { flex: 1, justifyContent: 'space-between', rowGap: spacing.xs },
  titles: { maxWidth: '100%' },
});
