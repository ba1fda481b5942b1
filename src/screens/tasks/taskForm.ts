import { z } from 'zod';

import type { CalendarDate, Id, TaskFields } from '../../api/generated';
import { encodeAssignment } from '../../components/tasks/assignmentOptions';
import { errorCodesSchema } from '../../domain/errorCodesSchema';
import { addDays } from '../../domain/siteTime';
import type { LocalTask } from '../../redux/records/types';
import type { SourceFinding } from './useSourceFinding';

const FOLLOW_UP_DUE_DAY_COUNT = 7;
const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 8000;

export const taskFormSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Say what needs doing')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters`),
  turbineId: z.string().min(1, 'Choose a turbine'),
  priority: z.enum(['low', 'normal', 'high', 'urgent']),
  /** See `encodeAssignment`. */
  assignment: z.string(),
  dueDate: z.iso.date('Choose a due date'),
  description: z
    .string()
    .trim()
    .max(MAX_DESCRIPTION_LENGTH, `Use at most ${MAX_DESCRIPTION_LENGTH} characters`),
  errorCodes: errorCodesSchema,
  /** Empty for a task without a checklist. */
  templateVersionId: z.string(),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;

export function getNewTaskValues(
  today: CalendarDate,
  turbineId?: Id,
  finding?: SourceFinding,
): TaskFormValues {
  return {
    title: finding ? `Follow up: ${finding.itemText}`.slice(0, MAX_TITLE_LENGTH) : '',
    turbineId: finding?.turbineId ?? turbineId ?? '',
    priority: 'normal',
    assignment: '',
    dueDate: finding ? addDays(today, FOLLOW_UP_DUE_DAY_COUNT) : today,
    description: finding?.note ?? '',
    errorCodes: [],
    templateVersionId: '',
  };
}

export function getTaskValues(task: LocalTask): TaskFormValues {
  return {
    title: task.title,
    turbineId: task.turbine_id,
    priority: task.priority,
    assignment: encodeAssignment(task),
    dueDate: task.due_date,
    description: task.description,
    errorCodes: task.error_codes,
    templateVersionId: task.template_version_id ?? '',
  };
}

export function toTaskFields(values: TaskFormValues): TaskFields {
  return {
    title: values.title,
    turbine_id: values.turbineId,
    priority: values.priority,
    due_date: values.dueDate,
    description: values.description,
    error_codes: values.errorCodes,
    template_version_id: values.templateVersionId || undefined,
  };
}

/** Returns the fields of `values` that differ from `baseValues`. */
export function pickChangedValues(
  values: TaskFormValues,
  baseValues: TaskFormValues,
): Partial<TaskFormValues> {
  const fieldNames = taskFormSchema.keyof().options;
  return Object.fromEntries(
    fieldNames
      .filter(name => String(values[name]) !== String(baseValues[name]))
      .map(name => [name, values[name]]),
  );
}
