import { Controller, useWatch, type UseFormReturn } from 'react-hook-form';

import type { Id } from '../../../api/generated';
import { DateField } from '../../../components/DateField';
import {
  UNASSIGNED_OPTION,
  useListAssignmentOptions,
} from '../../../components/tasks/assignmentOptions';
import { PRIORITY_OPTIONS } from '../../../components/tasks/priorityOptions';
import { TurbineField } from '../../../components/TurbineField';
import { Card } from '../../../components/ui/Card';
import { FormChoiceGroup } from '../../../components/ui/FormChoiceGroup';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useIsNarrowWindow } from '../../../components/ui/useIsNarrowWindow';
import { getSiteDate } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useGetTimezone } from '../../../hooks/useGetTimezone';
import { useReferenceLookup, useSiteTimezone } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import type { TaskFormValues } from '../taskForm';

interface Props {
  form: UseFormReturn<TaskFormValues>;
  /** A saved task never changes its site. */
  fixedSiteId?: Id;
  /** A follow-up stays on the turbine of its inspection. */
  isFollowUp: boolean;
}

/** The fields that a dispatch needs: title, turbine, priority, assignee and due date. */
export function TaskDispatchFields({ form, fixedSiteId, isFollowUp }: Props) {
  const { control, getValues, setValue } = form;
  const user = useCurrentUser();
  const isNarrow = useIsNarrowWindow();
  const nowMs = useNow();
  const getTimezone = useGetTimezone();
  const { turbines } = useReferenceLookup();
  const siteId = turbines.get(useWatch({ control, name: 'turbineId' }))?.site_id;
  const today = getSiteDate(nowMs, useSiteTimezone(siteId));
  const listAssignmentOptions = useListAssignmentOptions();

  /** Drops an assignee who lacks the new turbine's site, and moves "Today" to that site's date. */
  function adaptToTurbine(turbineId: Id) {
    const newSiteId = turbines.get(turbineId)?.site_id ?? '';
    if (
      !listAssignmentOptions(newSiteId).some(option => option.value === getValues('assignment'))
    ) {
      setValue('assignment', '');
    }
    if (getValues('dueDate') === today) {
      setValue('dueDate', getSiteDate(nowMs, getTimezone(newSiteId)));
    }
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={getValues('title') === ''}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="turbineId"
        render={({ field, fieldState }) => (
          <TurbineField
            value={field.value}
            siteId={fixedSiteId}
            disabled={isFollowUp}
            error={fieldState.error?.message}
            onChange={turbineId => {
              adaptToTurbine(turbineId);
              field.onChange(turbineId);
            }}
          />
        )}
      />
      <FormChoiceGroup
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
        columnCount={isNarrow ? 2 : 4}
      />
      {user.role === 'supervisor' && (
        <FormSelectField
          control={control}
          name="assignment"
          label="Assign to"
          options={[...listAssignmentOptions(siteId), UNASSIGNED_OPTION]}
        />
      )}
      <Controller
        control={control}
        name="dueDate"
        render={({ field, fieldState }) => (
          <DateField
            label="Due date"
            value={field.value}
            today={today}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Card>
  );
}
