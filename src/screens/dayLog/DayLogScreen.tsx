import { AccessDeniedState } from '../../components/ui/AccessDeniedState';
import { BarHeader } from '../../components/ui/BarHeader';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { usePerson } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { DayLogPage } from './components/DayLogPage';

/** One person's log. A supervisor who names nobody gets the list of people. */
export function DayLogScreen({ route }: ScreenProps<'DayLog'>) {
  const user = useCurrentUser();
  const isSupervisor = user.role === 'supervisor';
  const userId = route.params?.userId ?? (isSupervisor ? undefined : user.id);
  const person = usePerson(userId);

  if (!isSupervisor && userId !== user.id) {
    return (
      <ScrollPage header={<BarHeader title="Day log" />}>
        <AccessDeniedState message="A day log is read only by its author and by supervisors." />
      </ScrollPage>
    );
  }

  const title = userId === user.id ? 'Day log' : (person?.display_name ?? 'Day logs');
  return (
    <DayLogPage
      userId={userId}
      initialDate={route.params?.date}
      renderHeader={(dateText, calendarButton) => (
        <BarHeader title={title} subtitle={dateText}>
          {calendarButton}
        </BarHeader>
      )}
    />
  );
}
