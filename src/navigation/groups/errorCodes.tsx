import { ErrorCodeEditorScreen } from '../../screens/errorCodes/ErrorCodeEditorScreen';
import { ErrorCodesScreen } from '../../screens/errorCodes/ErrorCodesScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const errorCodeScreens = (
  <RootStack.Group screenLayout={renderSupervisorLayout}>
    <RootStack.Screen name="ErrorCodes" component={ErrorCodesScreen} />
    <RootStack.Screen name="ErrorCodeEditor" component={ErrorCodeEditorScreen} />
  </RootStack.Group>
);
