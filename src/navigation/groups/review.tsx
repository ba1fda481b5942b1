import { ReviewQueueScreen } from '../../screens/review/ReviewQueueScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const reviewScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
  </RootStack.Group>
);
