import { isEntryEditable } from '../../domain/dayLog';
import { useNow } from '../../hooks/useClock';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalDayLogEntry } from '../../redux/records/types';

/** An entry that failed to synchronize stays editable, so that its author can correct it. */
export function useCanEditEntry(entry: LocalDayLogEntry | undefined): boolean {
  const user = useCurrentUser();
  const now = useNow();
  const timezone = useSiteTimezone(entry?.site_id);

  return (
    entry?.user_id === user.id &&
    (entry.syncState === 'failed' || isEntryEditable(entry, timezone, now))
  );
}
