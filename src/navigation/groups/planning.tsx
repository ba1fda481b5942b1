import { ServicePlanDetailScreen } from '../../screens/planning/ServicePlanDetailScreen';
import { ServicePlanEditorScreen } from '../../screens/planning/ServicePlanEditorScreen';
import { ServicePlansScreen } from '../../screens/planning/ServicePlansScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const planningScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="ServicePlans" component={ServicePlansScreen} />
    <RootStack.Screen name="ServicePlanDetail" component={ServicePlanDetailScreen} />
    <RootStack.Screen name="ServicePlanEditor" component={ServicePlanEditorScreen} />
  </RootStack.Group>
);
