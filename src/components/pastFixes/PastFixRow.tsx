import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { formatSiteDate } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import type { LocalReport } from '../../redux/records/types';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  report: LocalReport;
}

/** A report's solution, which opens the report. */
export function PastFixRow({ report }: Props) {
  const openRecord = useOpenRecord();
  const turbine = useCachedRecord('turbine', report.turbine_id);
  const date = formatSiteDate(report.started_at, useSiteTimezone(report.site_id), useNow());

  return (
    <Touchable onPress={() => openRecord({ type: 'report', id: report.id })} style={styles.row}>
      <View style={styles.content}>
        <AppText numberOfLines={4}>{report.solution}</AppText>
        <AppText variant="secondary">
          <AppText variant="badge" color="primary">
            {report.reference_number ?? 'Your report'}
          </AppText>
          {` · ${turbine?.tag} · ${date}`}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="primary" size={sizes.iconMedium} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  content: { flex: 1, gap: spacing.xs },
});
