import { StackActions } from '@react-navigation/native';
import type { NotificationContent } from '../api/generated';
import { logFailure } from '../sync/logFailure';
import { useAppNavigation } from './useAppNavigation';
import { useFieldCommands } from './useFieldCommands';
import { useCurrentUser } from './useSession';

/** Returns a function that marks a notification read and opens what it is about. */
export function useOpenNotification(): (notification: NotificationContent) => void {
  const navigation = useAppNavigation();
  const { markNotificationRead } = useFieldCommands();
  const firstTab = useCurrentUser().role === 'supervisor' ? 'DispatchTab' : 'TodayTab';

  return ({ id, report_id, task_id, notice_id }) => {
    void logFailure(`marking notification ${id} read`, markNotificationRead(id));
    // `push` keeps a record of the same type that is already open, with anything typed into it.
    if (report_id) {
      navigation.dispatch(StackActions.push('ReportDetail', { reportId: report_id }));
    } else if (task_id) {
      navigation.dispatch(StackActions.push('TaskDetail', { taskId: task_id }));
    } else if (notice_id) {
      navigation.dispatch(StackActions.push('NoticeDetail', { noticeId: notice_id }));
    } else {
      // A planned service has many tasks, which the first tab lists.
      navigation.navigate('Tabs', { screen: firstTab }, { pop: true });
    }
  };
}
