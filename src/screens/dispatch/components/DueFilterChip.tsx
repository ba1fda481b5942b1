import { useState } from 'react';

import type { CalendarDate } from '../../../api/generated';
import { DateField } from '../../../components/DateField';
import { Chip } from '../../../components/ui/Chip';
import { ChoiceGroup } from '../../../components/ui/ChoiceGroup';
import type { Option } from '../../../components/ui/option';
import { Sheet } from '../../../components/ui/Sheet';
import { formatDueDate } from '../../../domain/siteTime';
import type { DispatchFilters, DuePeriod } from '../dispatchFilters';

interface Props {
  value: DispatchFilters['due'];
  today: CalendarDate;
  onChange: (value: DispatchFilters['due']) => void;
}

const PERIOD_OPTIONS: Option<DuePeriod | ''>[] = [
  { value: 'overdue', label: 'Overdue' },
  { value: 'today', label: 'Due today' },
  { value: 'tomorrow', label: 'Due tomorrow' },
  { value: 'week', label: 'Next 7 days' },
  { value: '', label: 'Any date' },
];

export function DueFilterChip({ value, today, onChange }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const date = typeof value === 'object' ? value.date : undefined;
  const period = typeof value === 'object' ? undefined : (value ?? '');
  const periodLabel = period
    ? PERIOD_OPTIONS.find(option => option.value === period)?.label
    : undefined;
  const valueText = date ? formatDueDate(date, today) : periodLabel;

  function selectValue(selectedValue: DispatchFilters['due']) {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        dropdown
        label={valueText ?? 'Date'}
        accessibilityLabel={`Date: ${valueText ?? 'any'}`}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Due date" onClose={() => setIsOpen(false)}>
        <ChoiceGroup
          hideLabel
          label="Period"
          columnCount={2}
          options={PERIOD_OPTIONS}
          value={period}
          onChange={selectedPeriod => selectValue(selectedPeriod || undefined)}
        />
        <DateField
          label="Or one day"
          value={date}
          today={today}
          onChange={selectedDate => selectValue({ date: selectedDate })}
        />
      </Sheet>
    </>
  );
}
