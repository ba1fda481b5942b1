import { useState } from 'react';

import { DateField } from '../../../components/DateField';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChoiceGroup } from '../../../components/ui/ChoiceGroup';
import { Sheet } from '../../../components/ui/Sheet';
import { getSiteDate } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { formatDateRange, listDateRangePresets, type DateRange } from '../dateRanges';

const OPEN_RANGE: DateRange = { startDate: undefined, endDate: undefined };

interface Props {
  /** The site whose date is "today". It defaults to the user's first. */
  siteId?: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateRangeChip({ siteId, value, onChange }: Props) {
  const today = getSiteDate(useNow(), useSiteTimezone(siteId));
  const [isOpen, setIsOpen] = useState(false);
  const [range, setRange] = useState(value);
  const valueText = formatDateRange(value, today);
  const isReversed = !!range.startDate && !!range.endDate && range.endDate < range.startDate;

  function openSheet() {
    setRange(value);
    setIsOpen(true);
  }

  function applyRange(newRange: DateRange) {
    onChange(newRange);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        dropdown
        label={valueText ?? 'Dates'}
        accessibilityLabel={valueText ? `Dates: ${valueText}` : 'Dates'}
        selected={valueText !== undefined}
        onPress={openSheet}
      />
      <Sheet
        visible={isOpen}
        title="Dates"
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <Button label="Show results" disabled={isReversed} onPress={() => applyRange(range)} />
            {valueText && (
              <Button variant="secondary" label="Any date" onPress={() => applyRange(OPEN_RANGE)} />
            )}
          </>
        }
      >
        <ChoiceGroup
          label="Period"
          columnCount={2}
          options={listDateRangePresets(today).map(({ label, startDate }) => ({
            label,
            value: startDate,
          }))}
          value={range.endDate ? undefined : range.startDate}
          onChange={startDate => applyRange({ ...OPEN_RANGE, startDate })}
        />
        <DateField
          label="From"
          placeholder="The first record"
          today={today}
          maximumDate={today}
          value={range.startDate}
          onChange={startDate => setRange({ ...range, startDate })}
        />
        <DateField
          label="To"
          placeholder="The latest record"
          today={today}
          maximumDate={today}
          error={isReversed ? 'This can’t be before the first date' : undefined}
          value={range.endDate}
          onChange={endDate => setRange({ ...range, endDate })}
        />
      </Sheet>
    </>
  );
}
