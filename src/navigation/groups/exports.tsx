import { HoursExportScreen } from '../../screens/exports/HoursExportScreen';
import { RootStack } from '../RootStack';

export const exportScreens = (
  <RootStack.Group>
    <RootStack.Screen name="HoursExport" component={HoursExportScreen} />
  </RootStack.Group>
);
