import type { Account } from '../../../api/generated';
import { DetailRow } from '../../../components/ui/DetailRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { formatDuration, formatTimeAgo, toMilliseconds } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useCrew, useSites } from '../../../hooks/useReferenceData';

interface Props {
  account: Account;
}

export function AccountDetails({ account }: Props) {
  const { user, last_signed_in_at: lastSignedInAt, locked_until: lockedUntil } = account;
  const now = useNow();
  const crew = useCrew(user.crew_id);
  const sites = useSites().filter(site => user.site_ids.includes(site.id));

  return (
    <RowGroup>
      <DetailRow label="Email" value={user.email} />
      <DetailRow
        label={sites.length === 1 ? 'Site' : 'Sites'}
        value={sites.map(site => site.name).join(', ')}
      />
      <DetailRow
        label="Crew"
        value={user.crew_id ? (crew?.name ?? 'At another site') : 'No crew'}
      />
      <DetailRow
        label="Last sign-in"
        value={lastSignedInAt ? formatTimeAgo(lastSignedInAt, now) : 'Never'}
      />
      {lockedUntil !== undefined && (
        <DetailRow label="Unlocks in" value={formatDuration(toMilliseconds(lockedUntil) - now)} />
      )}
    </RowGroup>
  );
}
