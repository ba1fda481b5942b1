import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../theme/metrics';
import { outcomeAppearances } from '../outcomeAppearances';
import type { OutcomeRow } from '../outcomeRows';

interface Props {
  row: OutcomeRow;
}

/** Unlike a `CardRow` it never truncates, because the end of a cause says how to fix it. */
export function OutcomeCard({ row }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.title}>
          {row.title}
        </AppText>
        <Badge {...outcomeAppearances[row.outcome]} />
      </View>
      {row.summary ? <AppText color="textSecondary">{row.summary}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
