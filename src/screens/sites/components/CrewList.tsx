import HardHat from 'lucide-react-native/icons/hard-hat';

import type { Crew } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useSheetTarget } from '../../../components/ui/useSheetTarget';
import { createId } from '../../../domain/createId';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCrews, usePeople } from '../../../hooks/useReferenceData';
import { CrewNameSheet } from './CrewNameSheet';

interface Props {
  siteId: string;
}

export function CrewList({ siteId }: Props) {
  const navigation = useAppNavigation();
  const crews = useCrews().filter(crew => crew.site_id === siteId);
  const people = usePeople();
  const { target: newCrew, openSheet, sheetProps } = useSheetTarget<Crew>();

  function formatMemberNames(crewId: string) {
    const members = people.filter(person => person.active && person.crew_id === crewId);
    return members.map(member => member.display_name).join(', ') || 'No members yet';
  }

  return (
    <>
      <SectionHeading
        title="Crews"
        count={crews.length || undefined}
        action={{
          label: 'Add crew',
          onPress: () => openSheet({ id: createId(), site_id: siteId, name: '' }),
        }}
      />
      {crews.map(crew => (
        <CardRow
          key={crew.id}
          leading={<IconTile icon={HardHat} tone="primary" />}
          title={crew.name}
          subtitle={formatMemberNames(crew.id)}
          onPress={() => navigation.navigate('CrewDetail', { crewId: crew.id })}
        />
      ))}
      {crews.length === 0 && (
        <Card>
          <AppText color="textSecondary">
            Add a crew to send a task to several technicians at once. The first to accept takes it.
          </AppText>
        </Card>
      )}
      {newCrew && <CrewNameSheet key={newCrew.id} {...sheetProps} isNew crew={newCrew} />}
    </>
  );
}
