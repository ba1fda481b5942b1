import type { ReactElement } from 'react';
import { AccessDeniedState } from '../components/ui/AccessDeniedState';
import { BarHeader } from '../components/ui/BarHeader';
import { ScrollPage } from '../components/ui/ScrollPage';
import { useCurrentUser } from '../hooks/useSession';

interface Props {
  children: ReactElement;
}

function SupervisorOnly({ children }: Props) {
  if (useCurrentUser().role === 'supervisor') {
    return children;
  }
  return (
    <ScrollPage header={<BarHeader title="Supervisors only" />}>
      <AccessDeniedState />
    </ScrollPage>
  );
}

/** A group's `screenLayout`. A user's role can change while one of its screens is open. */
export function renderSupervisorLayout({ children }: Props) {
  return <SupervisorOnly>{children}</SupervisorOnly>;
}
