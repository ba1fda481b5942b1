import FilePlus from 'lucide-react-native/icons/file-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { formatCount } from '../../../domain/formatCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDayLogSummary } from '../../../hooks/useDayLog';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useDraftCount } from '../../../hooks/useUnfinishedReports';
import { sizes, spacing } from '../../../theme/metrics';

/** In a narrower window, the two tiles fit one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 380;

/** The day log summary and the way to a new report. */
export function ShortcutTiles() {
  const navigation = useAppNavigation();
  const dayLogSummary = useDayLogSummary();
  const draftCount = useDraftCount();
  const { isInitialLoad } = useSyncStatus();
  const { width } = useWindowDimensions();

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
        <Card key={title} onPress={onPress} style={styles.tile}>
          {width >= MIN_WIDTH_FOR_ICONS && icon}
          <View style={styles.titles}>
            <AppText variant="label">{title}</AppText>
            <AppText variant="secondary">{isInitialLoad ? 'Not loaded yet' : subtitle}</AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    padding: spacing.md,
  },
  titles: { flexShrink: 1 },
});
