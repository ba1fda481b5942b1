import { useState } from 'react';

import type { Turbine } from '../../../api/generated';
import { newRecordTiles } from '../../../components/newRecordTiles';
import { AddButton } from '../../../components/ui/AddButton';
import { TileSheet } from '../../../components/ui/TileSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentUser } from '../../../hooks/useSession';

const DESTINATIONS = [
  { ...newRecordTiles.report, route: 'ReportEditor' },
  { ...newRecordTiles.dayLogEntry, route: 'DayLogEditor' },
  { ...newRecordTiles.inspection, route: 'InspectionRun' },
  { ...newRecordTiles.task, route: 'TaskEditor' },
] as const;

interface Props {
  turbine: Turbine;
}

export function TurbineAddButton({ turbine }: Props) {
  const navigation = useAppNavigation();
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const [isOpen, setIsOpen] = useState(false);
  const title = `Add to ${turbine.tag}`;
  const actions = DESTINATIONS.filter(({ route }) => isSupervisor || route !== 'TaskEditor').map(
    ({ route, ...appearance }) => ({
      ...appearance,
      onPress: () => navigation.push(route, { turbineId: turbine.id }),
    }),
  );

  return (
    <>
      <AddButton label={title} onPress={() => setIsOpen(true)} />
      <TileSheet
        visible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
