import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';

interface Props {
  /** The first row is the header. */
  rows: string[][];
}

/** A small spreadsheet. It is laid out by column, so each column is as wide as its text. */
export function ExampleTable({ rows }: Props) {
  const styles = useStyles();
  const [headers = [], ...bodyRows] = rows;
  return (
    <View
      accessible
      role="img"
      aria-label={`Example spreadsheet with the columns ${headers.join(', ')}`}
      style={styles.table}
    >
      {headers.map((header, columnIndex) => (
        <View key={header} style={[styles.column, columnIndex > 0 && styles.laterColumn]}>
          <AppText variant="secondary" color="primary" numberOfLines={1} style={styles.header}>
            {header}
          </AppText>
          {bodyRows.map((cells, rowIndex) => (
            <AppText key={rowIndex} variant="secondary" numberOfLines={1} style={styles.cell}>
              {cells[columnIndex] || '–'}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.input,
  },
  column: { flexGrow: 1, flexShrink: 1 },
  laterColumn: { borderLeftWidth: 1, borderColor: colors.divider },
  header: { padding: spacing.sm, backgroundColor: colors.primaryFill },
  cell: { padding: spacing.sm, borderTopWidth: 1, borderColor: colors.divider },
}));
