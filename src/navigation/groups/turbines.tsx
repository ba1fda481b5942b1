import { TurbineDetailScreen } from '../../screens/turbines/TurbineDetailScreen';
import { TurbineEditorScreen } from '../../screens/turbines/TurbineEditorScreen';
import { TurbinesScreen } from '../../screens/turbines/TurbinesScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const turbineScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Turbines" component={TurbinesScreen} />
    <RootStack.Screen name="TurbineDetail" component={TurbineDetailScreen} />
    <RootStack.Screen
      name="TurbineEditor"
      component={TurbineEditorScreen}
      layout={renderSupervisorLayout}
    />
  </RootStack.Group>
);
