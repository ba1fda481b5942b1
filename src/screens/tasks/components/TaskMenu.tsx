import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';

import type { MenuAction } from '../../../components/ui/ActionMenu';
import { MenuButton } from '../../../components/ui/MenuButton';
import { canManageTask, isAssignedTo } from '../../../domain/taskTransitions';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentUser } from '../../../hooks/useSession';
import type { TaskControlProps } from './TaskSheets';

export function TaskMenu({ task, onOpenSheet }: TaskControlProps) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const taskId = task.id;

  // Anyone can report work on a task, even after it was reassigned or cancelled.
  const actions: MenuAction[] = [
    {
      label: 'Write report',
      icon: FilePlus,
      onPress: () => navigation.navigate('ReportEditor', { taskId }),
    },
  ];
  if (isAssignedTo(task, user) && task.status === 'in_progress') {
    actions.push({
      label: 'Run a checklist',
      icon: ClipboardCheck,
      onPress: () => navigation.navigate('InspectionRun', { taskId }),
    });
  }
  if (canManageTask(task, user)) {
    actions.push(
      {
        label: 'Edit task',
        icon: Pencil,
        onPress: () => navigation.navigate('TaskEditor', { taskId }),
      },
      { label: 'Change assignee', icon: ArrowRightLeft, onPress: () => onOpenSheet('assign') },
      { label: 'Cancel task', icon: Ban, tone: 'danger', onPress: () => onOpenSheet('cancel') },
    );
  }
  return <MenuButton title={task.title} actions={actions} />;
}
