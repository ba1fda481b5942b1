import { useMemo } from 'react';

import { formatModelAndSerial, sortByTag } from '../domain/turbines';
import { useCurrentRecords } from './useRecords';
import { useReferenceLookup } from './useReferenceData';

/** Lists the turbines of `siteId`, or of all the user's sites, as "T-12 · Harrow Fell". */
export function useTurbineOptions(siteId?: string) {
  const turbines = useCurrentRecords('turbine');
  const { sites } = useReferenceLookup();

  return useMemo(
    () =>
      sortByTag(turbines.filter(turbine => !siteId || turbine.site_id === siteId)).map(turbine => ({
        value: turbine.id,
        label: [turbine.tag, sites.get(turbine.site_id)?.name].filter(Boolean).join(' · '),
        description: formatModelAndSerial(turbine),
      })),
    [turbines, sites, siteId],
  );
}
