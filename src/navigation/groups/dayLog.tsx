import { DayLogDetailScreen } from '../../screens/dayLog/DayLogDetailScreen';
import { DayLogEditorScreen } from '../../screens/dayLog/DayLogEditorScreen';
import { DayLogScreen } from '../../screens/dayLog/DayLogScreen';
import { RootStack } from '../RootStack';

export const dayLogScreens = (
  <RootStack.Group>
    <RootStack.Screen name="DayLog" component={DayLogScreen} />
    <RootStack.Screen name="DayLogEditor" component={DayLogEditorScreen} />
    <RootStack.Screen name="DayLogDetail" component={DayLogDetailScreen} />
  </RootStack.Group>
);
