import Sparkles from 'lucide-react-native/icons/sparkles';

import { newRecordTiles } from '../../../components/newRecordTiles';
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
    { ...newRecordTiles.report, onPress: () => navigation.navigate('ReportEditor') },
    {
      ...newRecordTiles.dayLogEntry,
      onPress: () => navigation.navigate('DayLogEditor', { turbineId }),
    },
    { ...newRecordTiles.inspection, onPress: () => navigation.navigate('InspectionRun') },
    {
      label: 'Question',
      description: 'Ask the assistant',
      icon: Sparkles,
      onPress: () => navigation.navigate('Assistant', { turbineId }),
    },
  ];

  return <AddMenuButton title="Start something new" actions={actions} />;
}
