import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ComponentType } from 'react';
import type { Role } from '../api/generated';
import { DayLogTabScreen } from '../screens/dayLog/DayLogTabScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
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
  {
    name: 'DayLogTab',
    label: 'Day log',
    icon: NotebookPen,
    component: DayLogTabScreen,
    role: 'technician',
  },
  { name: 'HistoryTab', label: 'History', icon: History, component: HistoryScreen },
  { name: 'MoreTab', label: 'More', icon: LayoutGrid, component: MoreScreen },
];

export function listTabs(role: Role): TabDefinition[] {
  return TABS.filter(tab => tab.role === undefined || tab.role === role);
}
