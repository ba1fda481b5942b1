import { StyleSheet, View } from 'react-native';

import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { AppText } from '../../../components/ui/AppText';
import { Inline } from '../../../components/ui/Inline';
import { TimelineRow } from '../../../components/ui/TimelineRow';
import { Touchable } from '../../../components/ui/Touchable';
import { calculateEntryDurationMs, endsOnNextDay } from '../../../domain/dayLog';
import { formatCount } from '../../../domain/formatCount';
import { formatDuration } from '../../../domain/siteTime';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import type { LocalDayLogEntry } from '../../../redux/records/types';
import { dayLogCategoryAppearances } from '../../../theme/appearances';
import { sizes, spacing } from '../../../theme/metrics';
import { fontScaleLimits } from '../../../theme/typography';
import { useCanEditEntry } from '../useCanEditEntry';

interface Props {
  entry: LocalDayLogEntry;
  isLast: boolean;
}

/** Opens the editor while the entry can be changed, and the read-only view afterwards. */
export function DayLogEntryRow({ entry, isLast }: Props) {
  const navigation = useAppNavigation();
  const canEdit = useCanEditEntry(entry);
  const timezone = useSiteTimezone(entry.site_id);
  const turbine = useCachedRecord('turbine', entry.turbine_id);
  const { label, icon, tone } = dayLogCategoryAppearances[entry.category];
  const details = [
    entry.end_time && formatDuration(calculateEntryDurationMs(entry, timezone)),
    endsOnNextDay(entry) && 'Ends the next day',
    entry.attachments.length > 0 && formatCount(entry.attachments.length, 'attachment'),
  ];

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(canEdit ? 'DayLogEditor' : 'DayLogDetail', { entryId: entry.id })
      }
      style={styles.row}
    >
      <View style={styles.times}>
        <AppText variant="label" maxFontSizeMultiplier={fontScaleLimits.chrome}>
          {entry.time}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={fontScaleLimits.chrome}>
          {entry.end_time}
        </AppText>
      </View>
      <View style={styles.event}>
        <TimelineRow
          isLast={isLast}
          entry={{
            id: entry.id,
            icon,
            tone,
            title: turbine ? `${label} · ${turbine.tag}` : label,
            subtitle: details.filter(Boolean).join(' · '),
            content: (
              <>
                {entry.note ? <AppText numberOfLines={4}>{entry.note}</AppText> : null}
                <Inline>
                  <SyncStateIndicator syncState={entry.syncState} />
                </Inline>
              </>
            ),
          }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  times: { alignItems: 'flex-end' },
  event: { flex: 1 },
});
