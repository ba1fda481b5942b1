import { useState } from 'react';

import { Card } from '../../../components/ui/Card';
import { SelectField } from '../../../components/ui/SelectField';
import { useSites } from '../../../hooks/useReferenceData';
import { IMPORTERS } from '../importers';
import { ImportFlow } from './ImportFlow';

interface Props {
  initialSiteId?: string;
}

/** A turbine can never move to another site, so none of several sites is chosen by default. */
export function TurbineImport({ initialSiteId }: Props) {
  const sites = useSites();
  const [siteId, setSiteId] = useState(initialSiteId);
  const site = sites.length === 1 ? sites[0] : sites.find(({ id }) => id === siteId);

  return (
    <ImportFlow
      importer={IMPORTERS.turbines}
      destination={{ field: 'site_id', value: siteId ?? site?.id ?? '' }}
      destinationName={site?.name}
      renderDestinationField={isMissing =>
        sites.length !== 1 && (
          <Card>
            <SelectField
              label="Add to site"
              placeholder="Choose a site"
              error={isMissing ? 'Choose the site first' : undefined}
              options={sites.map(({ id, name }) => ({ value: id, label: name }))}
              value={siteId}
              onChange={setSiteId}
            />
          </Card>
        )
      }
    />
  );
}
