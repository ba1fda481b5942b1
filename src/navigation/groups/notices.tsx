import { NoticeDetailScreen } from '../../screens/notices/NoticeDetailScreen';
import { NoticeEditorScreen } from '../../screens/notices/NoticeEditorScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { RootStack } from '../RootStack';
import { renderSupervisorLayout } from '../SupervisorOnly';

export const noticeScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Notices" component={NoticesScreen} />
    <RootStack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
    <RootStack.Screen
      name="NoticeEditor"
      component={NoticeEditorScreen}
      layout={renderSupervisorLayout}
    />
  </RootStack.Group>
);
