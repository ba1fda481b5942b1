import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Crew, Person } from '../../../api/generated';
import { Avatar } from '../../../components/ui/Avatar';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { OptionSheet } from '../../../components/ui/OptionSheet';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useSheetTarget } from '../../../components/ui/useSheetTarget';
import { roleAppearances } from '../../../theme/appearances';
import { useCrewMembers } from '../useCrewMembers';

interface Props {
  crew: Crew;
}

export function CrewMembers({ crew }: Props) {
  const { members, candidateOptions, addMember, removeMember } = useCrewMembers(crew);
  const [isAdding, setIsAdding] = useState(false);
  const {
    target: memberToRemove,
    openSheet: confirmRemoval,
    sheetProps,
  } = useSheetTarget<Person>();
  const addAction = { label: 'Add member', onPress: () => setIsAdding(true) };

  return (
    <>
      {members.length === 0 ? (
        <EmptyState
          icon={Users}
          title="No members yet"
          message="Every member sees the tasks that you assign to this crew."
          action={addAction}
        />
      ) : (
        <>
          <SectionHeading title="Members" count={members.length} action={addAction} />
          <RowGroup>
            {members.map(member => (
              <ListRow
                key={member.id}
                leading={<Avatar name={member.display_name} />}
                title={member.display_name}
                subtitle={roleAppearances[member.role].label}
                trailing={
                  <IconButton
                    variant="plain"
                    icon={UserMinus}
                    label={`Remove ${member.display_name}`}
                    onPress={() => confirmRemoval(member)}
                  />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      <OptionSheet
        visible={isAdding}
        title="Add member"
        options={candidateOptions}
        value={undefined}
        onSelect={addMember}
        onClose={() => setIsAdding(false)}
      />
      {memberToRemove && (
        <ConfirmSheet
          {...sheetProps}
          destructive
          title="Remove from crew?"
          message={`${memberToRemove.display_name} stops getting this crew’s tasks, and keeps those already accepted.`}
          confirmLabel="Remove"
          onConfirm={() => removeMember(memberToRemove.id)}
        />
      )}
    </>
  );
}
