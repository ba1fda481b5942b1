import type { ScreenProps } from '../../navigation/routes';
import { PlanForm } from './components/PlanForm';
import { PlanLoader } from './components/PlanLoader';

export function ServicePlanEditorScreen({ route }: ScreenProps<'ServicePlanEditor'>) {
  const { planId, siteId } = route.params;
  return planId ? (
    <PlanLoader planId={planId} renderPlan={plan => <PlanForm plan={plan} />} />
  ) : (
    <PlanForm siteId={siteId} />
  );
}
