import { Avatar } from '../../../components/ui/Avatar';
import { Badge } from '../../../components/ui/Badge';
import { DetailRow } from '../../../components/ui/DetailRow';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { useCrew, useSites } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import { roleAppearances } from '../../../theme/appearances';

export function AccountCard() {
  const user = useCurrentUser();
  const crew = useCrew(user.crew_id);
  const sites = useSites();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar large name={user.display_name} />}
        title={user.display_name}
        subtitle={user.email}
      />
      <DetailRow label="Role">
        <Badge {...roleAppearances[user.role]} />
      </DetailRow>
      <DetailRow label="Crew" value={crew?.name ?? 'No crew'} />
      {sites.length > 0 && (
        <DetailRow
          label={sites.length === 1 ? 'Site' : 'Sites'}
          value={sites.map(site => site.name).join(', ')}
        />
      )}
    </RowGroup>
  );
}
