import { Controller, useWatch, type Control } from 'react-hook-form';

import { ErrorCodesField } from '../../../components/ErrorCodesField';
import { useChecklistOptions } from '../../../components/tasks/useChecklistOptions';
import { Card } from '../../../components/ui/Card';
import { FormSelectField } from '../../../components/ui/FormSelectField';
import { FormTextField } from '../../../components/ui/FormTextField';
import type { TaskFormValues } from '../taskForm';

interface Props {
  control: Control<TaskFormValues>;
}

/** The optional fields of a task. */
export function TaskDetailFields({ control }: Props) {
  const [turbineId, templateVersionId] = useWatch({
    control,
    name: ['turbineId', 'templateVersionId'],
  });
  const checklistOptions = useChecklistOptions(templateVersionId);

  return (
    <Card>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What happened, and what to bring"
        optional
        multiline
      />
      <Controller
        control={control}
        name="errorCodes"
        render={({ field, fieldState }) => (
          <ErrorCodesField
            optional
            value={field.value}
            turbineId={turbineId}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormSelectField
        control={control}
        name="templateVersionId"
        label="Checklist"
        optional
        options={checklistOptions}
      />
    </Card>
  );
}
