import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../../components/DateField';
import { ThemedDateTimePicker } from '../../../components/ThemedDateTimePicker';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { PickerField } from '../../../components/ui/PickerField';
import {
  calculateEntryDurationMs,
  endsOnNextDay,
  type DayLogFormValues,
} from '../../../domain/dayLog';
import { describeTimezone, formatDuration, getSiteDate } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useAllRecords } from '../../../hooks/useRecords';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import { spacing } from '../../../theme/metrics';
import { listTimeShortcuts } from '../timeShortcuts';

type TimeLabel = 'Start' | 'End';

interface Props {
  control: Control<DayLogFormValues>;
  entryId: string;
}

/** Start and end share one picker below them, because the iOS time wheel needs the full width. */
export function EntryTimeFields({ control, entryId }: Props) {
  const user = useCurrentUser();
  const now = useNow();
  const timezone = useSiteTimezone(useWatch({ control, name: 'site_id' }));
  const date = useController({ control, name: 'date' }).field;
  const start = useController({ control, name: 'time' }).field;
  const end = useController({ control, name: 'end_time' }).field;
  const otherEntries = useAllRecords('day_log').filter(
    entry => entry.user_id === user.id && entry.date === date.value && entry.id !== entryId,
  );
  const [openLabel, setOpenLabel] = useState<TimeLabel>();

  const today = getSiteDate(now, timezone);
  const times = { date: date.value, time: start.value, end_time: end.value };
  const durationText = formatDuration(calculateEntryDurationMs(times, timezone));
  const openField = openLabel === 'End' ? end : start;
  const togglePicker = (label: TimeLabel) => setOpenLabel(openLabel === label ? undefined : label);

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <PickerField
            label="Start"
            icon={Clock}
            valueText={start.value}
            hint={describeTimezone(timezone, now)}
            onPress={() => togglePicker('Start')}
          />
        </View>
        <View style={styles.field}>
          <PickerField
            optional
            label="End"
            icon={Clock}
            placeholder="None"
            valueText={end.value}
            hint={end.value && (endsOnNextDay(times) ? `Next day · ${durationText}` : durationText)}
            onPress={() => togglePicker('End')}
          />
        </View>
      </View>
      {openLabel && (
        <ThemedDateTimePicker
          key={openLabel}
          mode="time"
          accessibilityLabel={openLabel}
          value={openField.value || start.value}
          onChange={openField.onChange}
          onClose={() => setOpenLabel(undefined)}
        />
      )}
      <ChipRow insideGutter>
        {listTimeShortcuts(times, otherEntries, timezone, now).map(({ label, time, endTime }) => (
          <Chip
            key={label}
            label={label}
            selected={time === start.value && endTime === end.value}
            onPress={() => {
              start.onChange(time);
              end.onChange(endTime);
            }}
          />
        ))}
      </ChipRow>
      <DateField
        label="Date"
        today={today}
        maximumDate={today}
        value={date.value}
        onChange={date.onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
