import ClipboardX from 'lucide-react-native/icons/clipboard-x';

import { getHistoryTitle } from '../../../components/historyPresentation';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { formatCount } from '../../../domain/formatCount';
import { getSiteTime } from '../../../domain/siteTime';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useReferenceLookup, useSiteTimezone } from '../../../hooks/useReferenceData';
import {
  historyTypeAppearances,
  notificationKindAppearances,
  taskStatusAppearances,
  type Appearance,
} from '../../../theme/appearances';
import type { Activity, ActivityKind } from '../activityFeed';

const APPEARANCES: Record<ActivityKind, Appearance> = {
  assignment: taskStatusAppearances.assigned,
  completion: taskStatusAppearances.completed,
  report: { ...historyTypeAppearances.report, tone: 'neutral' },
  failed_inspection: { label: 'Failed', icon: ClipboardX, tone: 'danger' },
};

interface Props {
  activity: Activity;
}

export function ActivityRow({ activity }: Props) {
  const { kind, atMs, actorId, recipientId = '', record, recordCount } = activity;
  const openRecord = useOpenRecord();
  const timezone = useSiteTimezone(record.site_id);
  const { people, crews, turbines } = useReferenceLookup();

  const isSingleRecord = recordCount === 1;
  const turbine = isSingleRecord ? turbines.get(record.turbine_id) : undefined;
  const recipientName =
    people.get(recipientId)?.display_name ?? crews.get(recipientId)?.name ?? 'a former crew';
  const assignmentText = isSingleRecord
    ? `To ${recipientName}`
    : `${recordCount} tasks to ${recipientName}`;
  const appearance = APPEARANCES[kind];

  return (
    <CardRow
      leading={
        turbine ? (
          <TurbineTag tag={turbine.tag} />
        ) : (
          <IconTile large icon={notificationKindAppearances.service_planned.icon} />
        )
      }
      title={getHistoryTitle(record)}
      subtitle={kind === 'assignment' ? assignmentText : people.get(actorId)?.display_name}
      onPress={isSingleRecord ? () => openRecord(record) : undefined}
    >
      <Badge
        {...appearance}
        label={
          record.failed_item_count
            ? `${formatCount(record.failed_item_count, 'check')} failed`
            : appearance.label
        }
      />
      <AppText variant="secondary">{getSiteTime(atMs, timezone)}</AppText>
    </CardRow>
  );
}
