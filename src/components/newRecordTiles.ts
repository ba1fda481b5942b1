import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import type { MenuAction } from './ui/ActionMenu';

/** The tile of each record type, shared by every add button's sheet. */
export const newRecordTiles = {
  report: { label: 'Report', description: 'A fault and its fix', icon: FilePlus, tone: 'success' },
  dayLogEntry: { label: 'Log entry', description: 'Travel, work, standby', icon: NotebookPen },
  inspection: {
    label: 'Inspection',
    description: 'Run a checklist',
    icon: ClipboardCheck,
    tone: 'warning',
  },
  task: { label: 'New task', description: 'One job on one turbine', icon: ListPlus },
} satisfies Record<string, Omit<MenuAction, 'onPress'>>;
