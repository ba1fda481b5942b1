import { useState } from 'react';

import {
  useCreateServicePlanMutation,
  useUpdateServicePlanMutation,
  type Id,
  type ServicePlan,
} from '../../api/generated';
import { useToast } from '../../components/ui/useToast';
import { createId } from '../../domain/createId';
import { formatCount } from '../../domain/formatCount';
import { getSiteDate } from '../../domain/siteTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useClock';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSiteOptions } from '../../hooks/useSiteOptions';
import {
  getNewPlanValues,
  getPlanValues,
  planFormSchema,
  toPlanFields,
  type PlanFormValues,
} from './planForm';

export interface PlanFormSource {
  /** The repeating service to edit. Without it the form creates a plan. */
  plan?: ServicePlan;
  /** Prefills a new plan. */
  siteId?: Id;
}

export function usePlanForm({ plan, siteId }: PlanFormSource) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { refresh } = useRefresh();
  const { onlySiteId } = useSiteOptions();
  const today = getSiteDate(useNow(), useSiteTimezone(siteId));
  const [createPlan] = useCreateServicePlanMutation();
  const [updatePlan] = useUpdateServicePlanMutation();
  // The server creates nothing for an ID that it has, so a retry after a lost response is safe.
  const [newPlanId] = useState(createId);

  return useRequestForm<PlanFormValues>({
    schema: planFormSchema,
    defaultValues: plan ? getPlanValues(plan) : getNewPlanValues(siteId ?? onlySiteId, today),
    async sendRequest(values) {
      const fields = toPlanFields(values);
      const request = plan
        ? updatePlan({ id: plan.id, servicePlanFields: fields })
        : createPlan({ servicePlan: { ...fields, id: newPlanId, site_id: values.site_id } });
      const { created_task_count: taskCount } = await request.unwrap();
      await refresh();
      showToast(taskCount > 0 ? `${formatCount(taskCount, 'task')} created` : 'Service saved');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
}
