import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Controller, useWatch, type Control } from 'react-hook-form';

import { DateField } from '../../../components/DateField';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { FormChoiceGroup } from '../../../components/ui/FormChoiceGroup';
import { FormTextField } from '../../../components/ui/FormTextField';
import { formatCount } from '../../../domain/formatCount';
import { formatShortDate, getSiteDate } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { isValidInterval, toRecurrence, type PlanFormValues } from '../planForm';
import {
  countImmediateOccurrences,
  formatRecurrence,
  getIssueDate,
  LEAD_DAY_COUNT,
} from '../schedule';

const ONCE_OPTION = { value: 'once', label: 'Once' };
const REPEATING_OPTIONS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
];

interface Props {
  control: Control<PlanFormValues>;
  /** A saved repeating service can be stopped, but cannot become a single one. */
  isRepetitionRequired: boolean;
}

/** The due date and recurrence, and what saving them will create. */
export function ScheduleFields({ control, isRepetitionRequired }: Props) {
  const [siteId, turbineIds, dueDate, repetition, interval] = useWatch({
    control,
    name: ['site_id', 'turbine_ids', 'due_date', 'repetition', 'interval'],
  });
  const today = getSiteDate(useNow(), useSiteTimezone(siteId));
  const recurrence = toRecurrence(repetition, interval);
  const hasOutcome = turbineIds.length > 0 && (!recurrence || isValidInterval(interval));

  function describeFirstTasks(): string {
    const occurrenceCount = countImmediateOccurrences(dueDate, recurrence, today);
    return occurrenceCount > 0
      ? `Creates ${formatCount(occurrenceCount * turbineIds.length, 'task')} now`
      : `Creates ${formatCount(turbineIds.length, 'task')} on ${formatShortDate(getIssueDate(dueDate), today)}`;
  }

  return (
    <Card>
      <Controller
        control={control}
        name="due_date"
        render={({ field, fieldState }) => (
          <DateField
            label={recurrence ? 'Next due date' : 'Due date'}
            value={field.value}
            today={today}
            minimumDate={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormChoiceGroup
        control={control}
        name="repetition"
        label="Repeat"
        options={isRepetitionRequired ? REPEATING_OPTIONS : [ONCE_OPTION, ...REPEATING_OPTIONS]}
      />
      {recurrence && (
        <FormTextField
          control={control}
          name="interval"
          label="Repeat every"
          suffix={recurrence.interval === 1 ? recurrence.unit : `${recurrence.unit}s`}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={3}
          selectTextOnFocus
        />
      )}
      {hasOutcome && (
        <Banner
          icon={CalendarClock}
          title={describeFirstTasks()}
          message={
            recurrence
              ? `${formatRecurrence(recurrence)}, each turbine gets a task ${LEAD_DAY_COUNT} days before it’s due.`
              : 'One for each turbine.'
          }
        />
      )}
    </Card>
  );
}
