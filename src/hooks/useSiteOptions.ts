import { useSites } from './useReferenceData';

/** The user's sites as options. `onlySiteId` is set when there is nothing to choose. */
export function useSiteOptions() {
  const sites = useSites();
  return {
    siteOptions: sites.map(site => ({ value: site.id, label: site.name })),
    onlySiteId: sites.length === 1 ? sites[0]?.id : undefined,
  };
}
