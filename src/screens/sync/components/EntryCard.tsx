import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../theme/metrics';

interface Props {
  /** Tells a screen reader which entry the card's buttons belong to. */
  label: string;
  children: ReactNode;
}

/** A card of the Sync screen, padded like a list row. */
export function EntryCard({ label, children }: Props) {
  return (
    <Card accessibilityLabel={label} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
