import { getProblem } from '../../api/apiError';
import { describeError } from '../../api/errorMessages';
import { api, useUpdateUserMutation, type Crew } from '../../api/generated';
import { useToast } from '../../components/ui/useToast';
import { usePeople, useReferenceLookup } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';

const OTHER_SITE_MESSAGE = 'Only a supervisor of all this person’s sites can change their crew.';

export function useCrewMembers(crew: Crew) {
  const showToast = useToast();
  const { refresh } = useRefresh();
  const { crews } = useReferenceLookup();
  const sitePeople = usePeople().filter(
    person => person.active && person.site_ids.includes(crew.site_id),
  );
  const [getAccount] = api.endpoints.getAccount.useLazyQuery();
  const [updateUser] = useUpdateUserMutation();

  // The update replaces every field, so it starts from the server's current account.
  async function setCrew(id: string, crewId: string | undefined) {
    try {
      const { user } = await getAccount({ id }).unwrap();
      await updateUser({ id, userUpdate: { ...user, crew_id: crewId } }).unwrap();
      await refresh();
      showToast(`${user.display_name} ${crewId ? 'added' : 'removed'}`);
    } catch (error) {
      const message = getProblem(error)?.status === 403 ? OTHER_SITE_MESSAGE : describeError(error);
      showToast(message, { tone: 'danger' });
    }
  }

  return {
    members: sitePeople.filter(person => person.crew_id === crew.id),
    candidateOptions: sitePeople
      .filter(person => person.crew_id !== crew.id)
      .map(person => {
        const currentCrew = crews.get(person.crew_id ?? '');
        return {
          value: person.id,
          label: person.display_name,
          description: currentCrew ? `Moves from ${currentCrew.name}` : 'No crew',
        };
      }),
    addMember: (userId: string) => setCrew(userId, crew.id),
    removeMember: (userId: string) => setCrew(userId, undefined),
  };
}
