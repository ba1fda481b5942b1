import type { LucideIcon } from 'lucide-react-native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ComponentType } from 'react';
import type { Role } from '../api/generated';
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
  { name: 'MoreTab', label: 'More', icon: LayoutGrid, component: MoreScreen },
];

export function listTabs(role: Role): TabDefinition[] {
  return TABS.filter(tab => tab.role === undefined || tab.role === role);
}
