import { StyleSheet, View } from 'react-native';

import type { ErrorCodeCount } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { formatCount } from '../../../domain/formatCount';
import { spacing } from '../../../theme/metrics';

interface Props {
  /** The most reported code first. */
  counts: readonly ErrorCodeCount[];
  periodLabel: string;
}

export function ErrorCodeChart({ counts, periodLabel }: Props) {
  const [mostReported] = counts;

  if (!mostReported) {
    return null;
  }
  return (
    <Card>
      <View style={styles.row}>
        <AppText role="heading" variant="cardTitle" style={styles.flexible}>
          Most reported codes
        </AppText>
        <AppText variant="secondary">{periodLabel}</AppText>
      </View>
      {counts.map(({ code, description, report_count: reportCount }) => (
        <View
          key={code}
          accessible
          aria-label={`${code}, ${description}: ${formatCount(reportCount, 'report')}`}
          style={styles.code}
        >
          <View style={styles.row}>
            <AppText variant="label">{code}</AppText>
            <AppText variant="secondary" numberOfLines={1} style={styles.flexible}>
              {description}
            </AppText>
            <AppText variant="label">{reportCount}</AppText>
          </View>
          <View aria-hidden>
            <ProgressBar label={code} fraction={reportCount / mostReported.report_count} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  flexible: { flex: 1 },
  code: { gap: spacing.xs },
});
