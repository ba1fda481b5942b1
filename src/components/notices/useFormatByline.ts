import type { Id, Instant } from '../../api/generated';
import { formatEventTime } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useReferenceLookup, useSiteTimezone } from '../../hooks/useReferenceData';

/** Returns a formatter of "Ingrid Solheim · 10:42", which names the site if the user has several. */
export function useFormatByline(siteId: Id): (userId: Id | undefined, at: Instant) => string {
  const { people, sites } = useReferenceLookup();
  const timezone = useSiteTimezone(siteId);
  const nowMs = useNow();

  return (userId, at) =>
    [
      sites.size > 1 && sites.get(siteId)?.name,
      people.get(userId ?? '')?.display_name,
      formatEventTime(at, timezone, nowMs),
    ]
      .filter(Boolean)
      .join(' · ');
}
