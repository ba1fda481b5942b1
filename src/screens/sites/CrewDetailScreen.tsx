import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { useDeleteCrewMutation } from '../../api/generated';
import { DeleteButton } from '../../components/DeleteButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { IconButton } from '../../components/ui/IconButton';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useCrew, useSite } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { CrewMembers } from './components/CrewMembers';
import { CrewNameSheet } from './components/CrewNameSheet';
import { NotFoundPage } from './components/NotFoundPage';

export function CrewDetailScreen({ route }: ScreenProps<'CrewDetail'>) {
  const { crewId } = route.params;
  const crew = useCrew(crewId);
  const site = useSite(crew?.site_id);
  const { refresh } = useRefresh();
  const [deleteCrew] = useDeleteCrewMutation();
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteAndRefresh() {
    await deleteCrew({ id: crewId }).unwrap();
    // Awaiting it would show "not found" before the screen closes.
    void refresh();
  }

  if (!crew) {
    return <NotFoundPage subject="Crew" />;
  }
  return (
    <ScrollPage
      onRefresh={refresh}
      header={
        <BarHeader title={crew.name} subtitle={site?.name}>
          <IconButton icon={Pencil} label="Rename crew" onPress={() => setIsRenaming(true)} />
          <DeleteButton
            label="Delete crew"
            question="Delete this crew?"
            consequence="It must have no members, unfinished tasks or repeating services. Its finished tasks stay in History."
            confirmation={`${crew.name} deleted`}
            onDelete={deleteAndRefresh}
          />
        </BarHeader>
      }
    >
      <CrewMembers crew={crew} />
      <CrewNameSheet crew={crew} visible={isRenaming} onClose={() => setIsRenaming(false)} />
    </ScrollPage>
  );
}
