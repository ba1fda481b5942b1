import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import type { Id } from '../../../api/generated';
import { newRecordTiles } from '../../../components/newRecordTiles';
import { useNewNoticeActions } from '../../../components/notices/useNewNoticeActions';
import type { MenuAction } from '../../../components/ui/ActionMenu';
import { AddMenuButton } from '../../../components/ui/AddMenuButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface Props {
  /** The site that the screen shows, which prefills a plan and a notice. */
  siteId?: Id;
}

export function SupervisorAddButton({ siteId }: Props) {
  const navigation = useAppNavigation();
  const noticeActions = useNewNoticeActions(siteId);

  const actions: MenuAction[] = [
    { ...newRecordTiles.task, onPress: () => navigation.navigate('TaskEditor') },
    {
      label: 'Plan a service',
      description: 'Many turbines, or repeating',
      icon: CalendarClock,
      tone: 'success',
      onPress: () => navigation.navigate('ServicePlanEditor', { siteId }),
    },
    ...noticeActions,
  ];
  return <AddMenuButton title="Start something new" actions={actions} />;
}
