import type { Site } from '../../api/generated';
import { getSiteTime } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useCurrentRecords } from '../../hooks/useRecords';
import { usePeople } from '../../hooks/useReferenceData';
import { getTimezoneCity } from './timezoneOptions';

export function useSiteSummary({ id, timezone }: Site) {
  const turbines = useCurrentRecords('turbine');
  const people = usePeople();
  const now = useNow();

  return {
    turbineCount: turbines.filter(turbine => turbine.site_id === id).length,
    personCount: people.filter(person => person.active && person.site_ids.includes(id)).length,
    localTimeText: `${getSiteTime(now, timezone)} ${getTimezoneCity(timezone)} time`,
  };
}
