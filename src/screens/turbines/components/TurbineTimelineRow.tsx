import { View } from 'react-native';

import type { HistoryItem } from '../../../api/generated';
import {
  formatErrorCodeList,
  getHistoryAppearance,
  getHistoryTitle,
} from '../../../components/historyPresentation';
import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { AppText } from '../../../components/ui/AppText';
import { Inline } from '../../../components/ui/Inline';
import { TimelineRow } from '../../../components/ui/TimelineRow';
import { formatSiteDate } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { historyTypeAppearances } from '../../../theme/appearances';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii, spacing } from '../../../theme/metrics';

interface Props {
  item: HistoryItem;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of the timeline card, which is split into rows so that the list can recycle them. */
export function TurbineTimelineRow({ item, isFirst, isLast }: Props) {
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const now = useNow();
  const timezone = useSiteTimezone(item.site_id);
  const syncState = useCachedRecord(item.type, item.id)?.syncState;
  const { icon, tone, label } = getHistoryAppearance(item);
  const typeLabel = historyTypeAppearances[item.type].label;
  const details = [
    item.reference_number ?? typeLabel,
    label !== typeLabel && label,
    formatErrorCodeList(item.error_codes),
    formatSiteDate(item.occurred_at, timezone, now),
  ];
  const hasOutcome = item.type !== 'task' && item.title !== '' && item.summary !== '';

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <TimelineRow
        isLast={isLast}
        entry={{
          id: item.id,
          icon,
          tone,
          title: getHistoryTitle(item),
          subtitle: details.filter(Boolean).join(' · '),
          onPress: () => openRecord(item),
          content: (
            <>
              {hasOutcome && (
                <AppText numberOfLines={2}>
                  {item.failed_item_count ? `Failed: ${item.summary}` : item.summary}
                </AppText>
              )}
              <Inline>
                <SyncStateIndicator syncState={syncState} />
              </Inline>
            </>
          ),
        }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slice: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
