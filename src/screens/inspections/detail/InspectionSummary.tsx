import { StyleSheet, View } from 'react-native';
import { RecordSyncNotice } from '../../../components/RecordSyncNotice';
import { ReviewedBanner } from '../../../components/review/ReviewedBanner';
import { TurbineRow } from '../../../components/TurbineRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Inline } from '../../../components/ui/Inline';
import { countChecklistItems, countResults } from '../../../domain/checklists';
import { submissionStatusAppearances } from '../../../theme/appearances';
import { spacing } from '../../../theme/metrics';
import { FailedCountBadge } from '../components/FailedCountBadge';
import type { InspectionProps } from '../components/InspectionLoader';
import { ResultCounts } from '../components/ResultCounts';

export function InspectionSummary({ inspection, template }: InspectionProps) {
  const counts = countResults(inspection.results);
  return (
    <View style={styles.summary}>
      <RecordSyncNotice recordId={inspection.id} />
      <Inline>
        <Badge {...submissionStatusAppearances[inspection.status]} />
        <FailedCountBadge count={counts.fail} />
        <AppText variant="secondary">{`Version ${template.version}`}</AppText>
      </Inline>
      <AppText role="heading" variant="heading">
        {template.name}
      </AppText>
      <ReviewedBanner record={inspection} />
      <TurbineRow turbineId={inspection.turbine_id} />
      <Card>
        <ResultCounts counts={counts} itemCount={countChecklistItems(template.sections)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.md },
});
