import type { ReactNode } from 'react';

import type { Id, ServicePlan } from '../../../api/generated';
import { BarHeader } from '../../../components/ui/BarHeader';
import { NotFoundState } from '../../../components/ui/NotFoundState';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useServicePlans } from '../useServicePlans';
import { PlansPlaceholder } from './PlansPlaceholder';

interface Props {
  planId: Id;
  renderPlan: (plan: ServicePlan) => ReactNode;
}

/** Renders a repeating service, or the page that says why there is none. */
export function PlanLoader({ planId, renderPlan }: Props) {
  const { plans, isComplete, error, refetch } = useServicePlans();
  const plan = plans?.find(({ id }) => id === planId);

  if (plan) {
    return renderPlan(plan);
  }
  return (
    <ScrollPage header={<BarHeader title="Repeating service" />}>
      {isComplete ? (
        <NotFoundState subject="Service" />
      ) : (
        <PlansPlaceholder error={error} onRetry={refetch} />
      )}
    </ScrollPage>
  );
}
