import { AssistantScreen } from '../../screens/assistant/AssistantScreen';
import { RootStack } from '../RootStack';

export const assistantScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Assistant" component={AssistantScreen} />
  </RootStack.Group>
);
