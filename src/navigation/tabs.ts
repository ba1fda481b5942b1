import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { Role } from '../api/generated';
import { AssistantTabScreen } from '../screens/assistant/AssistantTabScreen';
import { DayLogTabScreen } from '../screens/dayLog/DayLogTabScreen';
import { DispatchBoardScreen } from '../screens/dispatch/DispatchBoardScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { TeamTabScreen } from '../screens/team/TeamTabScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes';

export interface TabDefinition {
  name: keyof TabRoutes;
  label: string;
  icon: LucideIcon;
  component: ComponentType;
  /** Restricts the tab to one role. */
  role?: Role;
}

const TABS: TabDefinition[] = [
  { name: 'TodayTab', label: 'Today', icon: House, component: TodayScreen, role: 'technician' },
  {
    name: 'DayLogTab',
    label: 'Day log',
    icon: NotebookPen,
    component: DayLogTabScreen,
    role: 'technician',
  },
  {
    name: 'DispatchTab',
    label: 'Dispatch',
    icon: RadioTower,
    component: DispatchBoardScreen,
    role: 'supervisor',
  },
  { name: 'TeamTab', label: 'Team', icon: Users, component: TeamTabScreen, role: 'supervisor' },
  { name: 'HistoryTab', label: 'History', icon: History, component: HistoryScreen },
  { name: 'AssistantTab', label: 'Assistant', icon: Sparkles, component: AssistantTabScreen },
  { name: 'MoreTab', label: 'More', icon: LayoutGrid, component: MoreScreen },
];

export function listTabs(role: Role): TabDefinition[] {
  return TABS.filter(tab => tab.role === undefined || tab.role === role);
}
