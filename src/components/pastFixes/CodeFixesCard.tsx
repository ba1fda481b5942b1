import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ErrorCode } from '../../api/generated';
import { formatCount } from '../../domain/formatCount';
import { usePastFixes } from '../../hooks/usePastFixes';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { TextLink } from '../ui/TextLink';
import { PastFixRow } from './PastFixRow';

interface Props {
  turbineId: string;
  errorCode: ErrorCode;
  excludedReportId?: string;
  excludedTaskId?: string;
}

/** The most relevant fix of one code, which expands to the others. */
export function CodeFixesCard({ turbineId, errorCode, excludedReportId, excludedTaskId }: Props) {
  const fixes = usePastFixes(turbineId, errorCode).filter(
    ({ id, task_id }) => id !== excludedReportId && !(task_id && task_id === excludedTaskId),
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (fixes.length === 0) {
    return null;
  }

  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.heading}>
        <Icon icon={Wrench} color="primary" size={sizes.iconMedium} />
        <AppText role="heading" variant="cardTitle" color="primary" style={styles.title}>
          What fixed {errorCode} before
        </AppText>
      </View>
      {(isExpanded ? fixes : fixes.slice(0, 1)).map(report => (
        <PastFixRow key={report.id} report={report} />
      ))}
      {fixes.length > 1 && (
        <TextLink
          label={
            isExpanded ? 'Show fewer' : formatCount(fixes.length - 1, 'more fix', 'more fixes')
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  toggle: { marginBottom: -spacing.md },
});
