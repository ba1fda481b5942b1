import { z } from 'zod';

import type {
  CalendarDate,
  Id,
  Recurrence,
  ServicePlan,
  ServicePlanFields,
} from '../../api/generated';
import { decodeAssignment, encodeAssignment } from '../../components/tasks/assignmentOptions';
import { addDays } from '../../domain/siteTime';
import { taskFormSchema } from '../tasks/taskForm';

const MAX_TURBINE_COUNT = 500;
const MAX_INTERVAL = 120;
const DEFAULT_INTERVAL = 6;
const DEFAULT_DUE_DAY_COUNT = 7;

export function isValidInterval(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL;
}

export const planFormSchema = taskFormSchema
  .pick({ title: true, description: true, priority: true, assignment: true })
  .extend({
    site_id: z.string().min(1, 'Choose a site'),
    turbine_ids: z
      .array(z.string())
      .min(1, 'Choose at least one turbine')
      .max(MAX_TURBINE_COUNT, `Choose at most ${MAX_TURBINE_COUNT} turbines`),
    /** Empty for a service without a checklist. */
    template_version_id: z.string(),
    due_date: taskFormSchema.shape.dueDate,
    repetition: z.enum(['once', 'week', 'month']),
    interval: z.string(),
  })
  .refine(({ repetition, interval }) => repetition === 'once' || isValidInterval(interval), {
    path: ['interval'],
    message: `Enter a whole number from 1 to ${MAX_INTERVAL}`,
  });

export type PlanFormValues = z.infer<typeof planFormSchema>;

export function getNewPlanValues(siteId: Id | undefined, today: CalendarDate): PlanFormValues {
  return {
    site_id: siteId ?? '',
    title: '',
    description: '',
    turbine_ids: [],
    template_version_id: '',
    priority: 'normal',
    assignment: '',
    due_date: addDays(today, DEFAULT_DUE_DAY_COUNT),
    repetition: 'once',
    interval: String(DEFAULT_INTERVAL),
  };
}

export function getPlanValues(plan: ServicePlan): PlanFormValues {
  const { id, assignee_id, crew_id, recurrence, template_version_id = '', ...fields } = plan;
  return {
    ...fields,
    template_version_id,
    assignment: encodeAssignment({ assignee_id, crew_id }),
    repetition: recurrence?.unit ?? 'once',
    interval: String(recurrence?.interval ?? DEFAULT_INTERVAL),
  };
}

export function toRecurrence(
  repetition: PlanFormValues['repetition'],
  interval: string,
): Recurrence | undefined {
  return repetition === 'once' ? undefined : { unit: repetition, interval: Number(interval) };
}

export function toPlanFields(values: PlanFormValues): ServicePlanFields {
  const { site_id, assignment, repetition, interval, template_version_id, ...fields } = values;
  return {
    ...fields,
    ...decodeAssignment(assignment),
    template_version_id: template_version_id || undefined,
    recurrence: toRecurrence(repetition, interval),
  };
}
