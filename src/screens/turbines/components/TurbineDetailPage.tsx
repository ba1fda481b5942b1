import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryCoverageBanner } from '../../../components/HistoryCoverageBanner';
import { HistoryListFooter } from '../../../components/HistoryListFooter';
import { RecordSyncNotice } from '../../../components/RecordSyncNotice';
import { BarHeader } from '../../../components/ui/BarHeader';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ListPage } from '../../../components/ui/ListPage';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHistory } from '../../../hooks/useHistory';
import { useSite } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalTurbine } from '../../../redux/records/types';
import { spacing } from '../../../theme/metrics';
import { useTurbineStatistics } from '../useTurbineStatistics';
import { ErrorCodeChart } from './ErrorCodeChart';
import { OpenTasks } from './OpenTasks';
import { ReadingCharts } from './ReadingCharts';
import { TurbineAddButton } from './TurbineAddButton';
import { TurbineHero } from './TurbineHero';
import { TurbineTimelineRow } from './TurbineTimelineRow';

interface Props {
  turbine: LocalTurbine;
}

export function TurbineDetailPage({ turbine }: Props) {
  const turbineId = turbine.id;
  const navigation = useAppNavigation();
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const site = useSite(turbine.site_id);
  const { statistics, refreshStatistics } = useTurbineStatistics(turbine);
  const history = useHistory(useMemo(() => ({ turbineId, includeDayLogs: true }), [turbineId]));
  const itemCount = history.items.length;

  return (
    <ListPage
      header={
        <BarHeader title="Turbine" subtitle={site?.name}>
          <IconButton
            icon={Sparkles}
            label={`Ask about ${turbine.tag}`}
            onPress={() => navigation.navigate('Assistant', { turbineId })}
          />
          {isSupervisor && (
            <IconButton
              icon={Pencil}
              label="Edit turbine"
              onPress={() => navigation.navigate('TurbineEditor', { turbineId })}
            />
          )}
        </BarHeader>
      }
      addButton={<TurbineAddButton turbine={turbine} />}
      data={history.items}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <TurbineTimelineRow item={item} isFirst={index === 0} isLast={index === itemCount - 1} />
      )}
      ItemSeparatorComponent={null}
      onEndReached={history.loadNextPage}
      onEndReachedThreshold={1}
      onRefresh={() => Promise.all([history.refresh(), refreshStatistics()])}
      ListHeaderComponent={
        <View style={styles.overview}>
          <TurbineHero turbine={turbine} />
          <RecordSyncNotice recordId={turbineId} />
          <OpenTasks turbineId={turbineId} />
          <ErrorCodeChart
            counts={statistics.errorCodeCounts}
            periodLabel={statistics.periodLabel}
          />
          <ReadingCharts series={statistics.readingSeries} siteId={turbine.site_id} />
          <SectionHeading
            title="History"
            count={Math.max(itemCount, statistics.historyCount ?? 0) || undefined}
          />
          <HistoryCoverageBanner history={history} />
        </View>
      }
      ListEmptyComponent={
        history.status === 'ready' ? (
          <EmptyState
            icon={History}
            title="No history yet"
            message="Tap + to write a report or start an inspection."
          />
        ) : null
      }
      ListFooterComponent={<HistoryListFooter history={history} />}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
});
