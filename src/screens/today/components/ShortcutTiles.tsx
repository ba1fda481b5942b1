import FilePlus from 'lucide-react-native/icons/file-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { formatCount } from '../../../domain/formatCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDayLogSummary } from '../../../hooks/useDayLog';
import { useDraftCount } from '../../../hooks/useUnfinishedReports';
import { spacing } from '../../../theme/metrics';

/** In a narrower window, relative to the text size, a tile's icon goes above its text. */
const MIN_WIDTH_FOR_INLINE_ICON = 360;

/** The day log summary and the way to a new report. */
export function ShortcutTiles() {
  const navigation = useAppNavigation();
  const dayLogSummary = useDayLogSummary();
  const draftCount = useDraftCount();
  const { width, fontScale } = useWindowDimensions();

  const tiles = [
    {
      title: 'Day log',
      subtitle: dayLogSummary,
      icon: <IconTile icon={NotebookPen} />,
      onPress: () => navigation.navigate('Tabs', { screen: 'DayLogTab' }),
    },
    {
      title: 'New report',
      subtitle: draftCount > 0 ? formatCount(draftCount, 'draft') : 'No drafts',
      icon: <IconTile icon={FilePlus} tone="success" />,
      onPress: () => navigation.navigate('ReportEditor'),
    },
  ];

  return (
    <View style={styles.row}>
      {tiles.map(({ title, subtitle, icon, onPress }) => (
        <Card
          key={title}
          onPress={onPress}
          style={[styles.tile, width / fontScale >= MIN_WIDTH_FOR_INLINE_ICON && styles.inlineTile]}
        >
          {icon}
          <View style={styles.titles}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="secondary">{subtitle}</AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: spacing.sm, padding: spacing.md },
  inlineTile: { flexDirection: 'row', alignItems: 'center' },
  titles: { flexShrink: 1 },
});
