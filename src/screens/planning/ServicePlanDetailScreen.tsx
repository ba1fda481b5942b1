import type { ScreenProps } from '../../navigation/routes';
import { PlanDetail } from './components/PlanDetail';
import { PlanLoader } from './components/PlanLoader';

export function ServicePlanDetailScreen({ route }: ScreenProps<'ServicePlanDetail'>) {
  return (
    <PlanLoader planId={route.params.planId} renderPlan={plan => <PlanDetail plan={plan} />} />
  );
}
