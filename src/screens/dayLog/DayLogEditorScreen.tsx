import { useState } from 'react';

import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { AccessDeniedState } from '../../components/ui/AccessDeniedState';
import { BarHeader } from '../../components/ui/BarHeader';
import { ScrollPage } from '../../components/ui/ScrollPage';
import type { DayLogFormValues } from '../../domain/dayLog';
import { getSiteDate, getSiteTime } from '../../domain/siteTime';
import { useAutosave } from '../../hooks/useAutosave';
import { useNow } from '../../hooks/useClock';
import { useWorkingSite } from '../../hooks/useDayLog';
import { useRecord } from '../../hooks/useRecord';
import { useCachedRecord } from '../../hooks/useRecords';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { DayLogForm } from './components/DayLogForm';
import { useCanEditEntry } from './useCanEditEntry';
import type { DayLogAutosave } from './useDayLogForm';

export function DayLogEditorScreen({ route }: ScreenProps<'DayLogEditor'>) {
  const { entryId, turbineId, date } = route.params ?? {};
  const user = useCurrentUser();
  const now = useNow();
  const lookup = useRecord('day_log', entryId);
  // The entry as first loaded, so that deleting it does not show "not found" while the screen closes.
  const [entry, setEntry] = useState(lookup.record);
  const canEdit = useCanEditEntry(entry);
  const autosave = useAutosave<DayLogAutosave>(`dayLog/${entryId ?? 'new'}`);
  const turbine = useCachedRecord('turbine', entry ? entry.turbine_id : turbineId);
  const workingSite = useWorkingSite(user.id);
  const siteId = entry?.site_id ?? turbine?.site_id ?? workingSite?.id ?? user.site_ids[0] ?? '';
  const timezone = useSiteTimezone(siteId);

  if (!entry && lookup.record) {
    setEntry(lookup.record);
  }
  if (entryId && !entry) {
    return <RecordPlaceholderPage subject="Entry" result={lookup} />;
  }
  if (!autosave.isLoaded) {
    return <RecordPlaceholderPage subject="Entry" result={{ ...lookup, status: 'loading' }} />;
  }
  if (entry && !canEdit) {
    return (
      <ScrollPage header={<BarHeader title="Entry" />}>
        <AccessDeniedState message="Only its author can change an entry, on the day it was written." />
      </ScrollPage>
    );
  }

  const defaultValues: DayLogFormValues = {
    category: entry?.category ?? 'work',
    note: entry?.note ?? '',
    date: entry?.date ?? date ?? getSiteDate(now, timezone),
    time: entry?.time ?? getSiteTime(now, timezone),
    end_time: entry?.end_time ?? '',
    site_id: siteId,
    turbine_id: turbine?.id ?? '',
  };
  return <DayLogForm existingEntryId={entryId} defaultValues={defaultValues} autosave={autosave} />;
}
