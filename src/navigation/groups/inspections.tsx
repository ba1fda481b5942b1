import { InspectionDetailScreen } from '../../screens/inspections/InspectionDetailScreen';
import { InspectionRunScreen } from '../../screens/inspections/InspectionRunScreen';
import { RootStack } from '../RootStack';

export const inspectionScreens = (
  <RootStack.Group>
    <RootStack.Screen name="InspectionRun" component={InspectionRunScreen} />
    <RootStack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
  </RootStack.Group>
);
