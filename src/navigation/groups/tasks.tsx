import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskEditorScreen } from '../../screens/tasks/TaskEditorScreen';
import { RootStack } from '../RootStack';

export const taskScreens = (
  <RootStack.Group>
    <RootStack.Screen name="TaskDetail" component={TaskDetailScreen} />
    <RootStack.Screen name="TaskEditor" component={TaskEditorScreen} />
  </RootStack.Group>
);
