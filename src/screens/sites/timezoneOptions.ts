import { rawTimeZones } from '@vvo/tzdb';

import type { Timezone } from '../../api/generated';
import type { Option } from '../../components/ui/option';

const LISTED_CITY_COUNT = 3;

/** "Buenos Aires" for "America/Argentina/Buenos_Aires". */
export function getTimezoneCity(timezone: Timezone): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/**
 * Lists `firstTimezone`, which may be an alias, and then the others by country. The list comes from
 * a package because Hermes has no `Intl.supportedValuesOf`.
 */
export function listTimezoneOptions(firstTimezone: Timezone): Option<Timezone>[] {
  const options = rawTimeZones
    .map(zone => ({
      value: zone.name,
      label: `${zone.countryName} · ${getTimezoneCity(zone.name)}`,
      description: [zone.alternativeName, ...zone.mainCities.slice(0, LISTED_CITY_COUNT)].join(
        ', ',
      ),
    }))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  const firstOption = options.find(option => option.value === firstTimezone) ?? {
    value: firstTimezone,
    label: getTimezoneCity(firstTimezone),
  };
  return [firstOption, ...options.filter(option => option !== firstOption)];
}
