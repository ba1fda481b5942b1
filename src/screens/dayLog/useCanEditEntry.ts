import { isEntryEditable } from '../../domain/dayLog';
import { useNow } from '../../hooks/useClock';
import { useHasRefusedSave } from '../../hooks/useHasRefusedSave';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalDayLogEntry } from '../../redux/records/types';

/** An entry whose save was refused stays editable, so that its author can correct it. */
export function useCanEditEntry(entry: LocalDayLogEntry | undefined): boolean {
  const user = useCurrentUser();
  const now = useNow();
  const hasRefusedSave = useHasRefusedSave(entry?.id);
  const timezone = useSiteTimezone(entry?.site_id);

  return entry?.user_id === user.id && (hasRefusedSave || isEntryEditable(entry, timezone, now));
}
