import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import type { Instant, Timezone } from '../api/generated';
import {
  MINUTE_MS,
  describeTimezone,
  formatDateTime,
  getSiteDate,
  getSiteTime,
  parseSiteDateTime,
  toInstant,
  toMilliseconds,
} from '../domain/siteTime';
import { truncateToMinute } from '../domain/truncateToMinute';
import { useGetNow, useNow } from '../hooks/useClock';
import { DateField } from './DateField';
import { TimeField } from './TimeField';
import { Button } from './ui/Button';
import { Chip } from './ui/Chip';
import { ChipRow } from './ui/ChipRow';
import { PickerField, type PickerFieldProps } from './ui/PickerField';
import { Sheet } from './ui/Sheet';

/** Large targets for gloves, in which the platform's pickers are hard to use. */
const ADJUSTMENTS = [
  { label: '−1 h', accessibilityLabel: '1 hour earlier', minuteCount: -60 },
  { label: '−15 min', accessibilityLabel: '15 minutes earlier', minuteCount: -15 },
  { label: '+15 min', accessibilityLabel: '15 minutes later', minuteCount: 15 },
];

interface Props extends PickerFieldProps {
  value: Instant;
  onChange: (value: Instant) => void;
  /** The site's timezone, in which `value` is shown and entered. */
  timezone: Timezone;
}

export function InstantField({ value, onChange, timezone, ...fieldProps }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const now = useNow();
  const getNow = useGetNow();
  const date = getSiteDate(value, timezone);
  const time = getSiteTime(value, timezone);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <PickerField
        icon={Clock}
        valueText={formatDateTime(value, timezone, now)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet
        visible={isOpen}
        title={fieldProps.label}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <DateField
          label="Date"
          value={date}
          today={getSiteDate(now, timezone)}
          onChange={newDate => onChange(parseSiteDateTime(newDate, time, timezone))}
        />
        <TimeField
          label="Time"
          hint={describeTimezone(timezone, value)}
          value={time}
          onChange={newTime => onChange(parseSiteDateTime(date, newTime, timezone))}
        />
        <ChipRow insideGutter>
          <Chip label="Now" onPress={() => onChange(truncateToMinute(getNow()))} />
          {ADJUSTMENTS.map(({ minuteCount, ...chipProps }) => (
            <Chip
              key={minuteCount}
              onPress={() => onChange(toInstant(toMilliseconds(value) + minuteCount * MINUTE_MS))}
              {...chipProps}
            />
          ))}
        </ChipRow>
      </Sheet>
    </>
  );
}
