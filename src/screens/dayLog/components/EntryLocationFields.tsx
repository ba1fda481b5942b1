import { useController, type UseFormReturn } from 'react-hook-form';

import { TurbineField } from '../../../components/TurbineField';
import { SelectField } from '../../../components/ui/SelectField';
import type { DayLogFormValues } from '../../../domain/dayLog';
import { getSiteDate, getSiteTime, parseSiteDateTime } from '../../../domain/siteTime';
import { useSites, useSiteTimezone } from '../../../hooks/useReferenceData';

interface Props {
  form: UseFormReturn<DayLogFormValues>;
  /** A saved entry never changes its site. */
  canChangeSite: boolean;
}

export function EntryLocationFields({ form, canChangeSite }: Props) {
  const { control, getFieldState, getValues, setValue } = form;
  const sites = useSites();
  const siteField = useController({ control, name: 'site_id' }).field;
  const turbineField = useController({ control, name: 'turbine_id' }).field;
  const timezone = useSiteTimezone(siteField.value);

  function changeSite(siteId: string) {
    const site = sites.find(({ id }) => id === siteId);
    if (!site || siteId === siteField.value) {
      return;
    }
    // The default start means "now", which the new site's clock may show differently.
    const { date, time, end_time } = getValues();
    if (!end_time && !getFieldState('time').isDirty) {
      const startedAt = parseSiteDateTime(date, time, timezone);
      setValue('date', getSiteDate(startedAt, site.timezone));
      setValue('time', getSiteTime(startedAt, site.timezone));
    }
    siteField.onChange(siteId);
    turbineField.onChange('');
  }

  return (
    <>
      {canChangeSite && sites.length > 1 && (
        <SelectField
          label="Site"
          options={sites.map(site => ({ value: site.id, label: site.name }))}
          value={siteField.value}
          onChange={changeSite}
        />
      )}
      <TurbineField
        optional
        siteId={siteField.value}
        value={turbineField.value}
        onChange={turbineField.onChange}
      />
    </>
  );
}
