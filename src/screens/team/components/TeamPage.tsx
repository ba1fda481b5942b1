import { useState, type ReactNode } from 'react';

import type { Id } from '../../../api/generated';
import { InitialLoadState } from '../../../components/InitialLoadState';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useWorkingSite } from '../../../hooks/useDayLog';
import { useSite, useSites } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { SiteTeamPage } from './SiteTeamPage';

interface Props {
  renderHeader: (siteName?: string) => ReactNode;
}

/** Shows one of the user's sites at a time. */
export function TeamPage({ renderHeader }: Props) {
  const sites = useSites();
  const { isInitialLoad } = useSyncStatus();
  const [selectedSiteId, setSelectedSiteId] = useState<Id>();
  const workingSite = useWorkingSite(useCurrentUser().id);
  const site = useSite(selectedSiteId) ?? workingSite;

  if (isInitialLoad || !site) {
    return (
      <ScrollPage header={renderHeader(site?.name)}>
        {isInitialLoad ? (
          <InitialLoadState subject="The team" />
        ) : (
          <EmptyState
            title="No site yet"
            message="Your crews appear here once you belong to a site."
          />
        )}
      </ScrollPage>
    );
  }
  return (
    <SiteTeamPage
      site={site}
      header={
        <>
          {renderHeader(site.name)}
          {sites.length > 1 && (
            <ChipRow>
              {sites.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === site.id}
                  onPress={() => setSelectedSiteId(id)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
    />
  );
}
