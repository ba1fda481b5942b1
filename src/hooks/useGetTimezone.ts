import { useCallback } from 'react';

import type { Id, Timezone } from '../api/generated';
import { useSites } from './useReferenceData';

/** The counterpart of `useSiteTimezone` for a list whose records belong to several sites. */
export function useGetTimezone(): (siteId: Id) => Timezone {
  const sites = useSites();
  return useCallback(siteId => sites.find(site => site.id === siteId)?.timezone ?? 'UTC', [sites]);
}
