import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { MenuAction } from '../../../components/ui/ActionMenu';
import { AddMenuButton } from '../../../components/ui/AddMenuButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface Props {
  /** The turbine that the user is working on, which prefills a log entry and a question. */
  turbineId?: string;
}

export function AddRecordButton({ turbineId }: Props) {
  const navigation = useAppNavigation();

  const actions: MenuAction[] = [
    {
      label: 'Report',
      description: 'A fault and its fix',
      icon: FilePlus,
      tone: 'success',
      onPress: () => navigation.navigate('ReportEditor'),
    },
    {
      label: 'Log entry',
      description: 'Travel, work, standby',
      icon: NotebookPen,
      onPress: () => navigation.navigate('DayLogEditor', { turbineId }),
    },
    {
      label: 'Inspection',
      description: 'Run a checklist',
      icon: ClipboardCheck,
      tone: 'warning',
      onPress: () => navigation.navigate('InspectionRun'),
    },
    {
      label: 'Question',
      description: 'Ask the assistant',
      icon: Sparkles,
      onPress: () => navigation.navigate('Assistant', { turbineId }),
    },
  ];

  return <AddMenuButton title="Start something new" actions={actions} />;
}
