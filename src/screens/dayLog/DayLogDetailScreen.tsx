import PencilLine from 'lucide-react-native/icons/pencil-line';

import { AttachmentGallery } from '../../components/attachments/AttachmentGallery';
import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { RecordSyncNotice } from '../../components/RecordSyncNotice';
import { TurbineRow } from '../../components/TurbineRow';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { DetailRow } from '../../components/ui/DetailRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { calculateEntryDurationMs, endsOnNextDay } from '../../domain/dayLog';
import { describeTimezone, formatDuration, formatShortDate } from '../../domain/siteTime';
import { useRecord } from '../../hooks/useRecord';
import { usePerson, useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { dayLogCategoryAppearances } from '../../theme/appearances';
import { getAttachmentOwner } from './getAttachmentOwner';
import { useCanEditEntry } from './useCanEditEntry';

export function DayLogDetailScreen({ route, navigation }: ScreenProps<'DayLogDetail'>) {
  const { entryId } = route.params;
  const user = useCurrentUser();
  const lookup = useRecord('day_log', entryId);
  const entry = lookup.record;
  const author = usePerson(entry?.user_id);
  const timezone = useSiteTimezone(entry?.site_id);
  const canEdit = useCanEditEntry(entry);

  if (!entry) {
    return <RecordPlaceholderPage subject="Entry" result={lookup} />;
  }

  const timezoneName = describeTimezone(timezone, entry.created_at);
  return (
    <ScrollPage
      header={<BarHeader title="Day log entry" subtitle={author?.display_name} />}
      footer={
        canEdit && (
          <ActionBar>
            <Button
              icon={PencilLine}
              label="Edit entry"
              onPress={() => navigation.replace('DayLogEditor', { entryId })}
            />
          </ActionBar>
        )
      }
    >
      <RecordSyncNotice recordId={entryId} />
      {entry.turbine_id && <TurbineRow turbineId={entry.turbine_id} />}
      <RowGroup>
        <DetailRow label="Category">
          <Badge {...dayLogCategoryAppearances[entry.category]} />
        </DetailRow>
        {entry.note ? <DetailRow stacked label="Note" value={entry.note} /> : null}
      </RowGroup>
      <RowGroup>
        <DetailRow label="Date" value={formatShortDate(entry.date)} />
        <DetailRow label="Start" value={entry.time} />
        {entry.end_time && (
          <DetailRow
            label="End"
            value={endsOnNextDay(entry) ? `${entry.end_time} the next day` : entry.end_time}
          />
        )}
        {entry.end_time && (
          <DetailRow
            label="Duration"
            value={formatDuration(calculateEntryDurationMs(entry, timezone))}
          />
        )}
        {timezoneName && <DetailRow label="Timezone" value={timezoneName} />}
      </RowGroup>
      <AttachmentGallery title="Attachments" owner={getAttachmentOwner(entryId)} />
      {!canEdit && entry.user_id === user.id && (
        <AppText variant="secondary" align="center">
          An entry can be changed only on the day it was written.
        </AppText>
      )}
    </ScrollPage>
  );
}
