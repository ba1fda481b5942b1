import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Lays out badges, chips and short texts in a row that wraps. */
export function Inline({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
