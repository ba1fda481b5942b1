import { getHistoryTitle } from '../../../components/historyPresentation';
import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { summarizeInspection, summarizeReport } from '../../../domain/historyItems';
import { formatTimeAgo } from '../../../domain/siteTime';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useReferenceLookup } from '../../../hooks/useReferenceData';
import { useCurrentUser } from '../../../hooks/useSession';
import type { LocalInspection, LocalReport } from '../../../redux/records/types';
import { historyTypeAppearances } from '../../../theme/appearances';

interface Props {
  draft: LocalReport | LocalInspection;
}

export function getDraftAuthorId(draft: Props['draft']): string {
  return 'inspector_id' in draft ? draft.inspector_id : draft.author_id;
}

/** The user's own inspection, which it resumes, or a colleague's draft, which opens read-only. */
export function DraftRecordRow({ draft }: Props) {
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const now = useNow();
  const { people, templates, turbines } = useReferenceLookup();
  const authorId = getDraftAuthorId(draft);
  const isOwn = authorId === useCurrentUser().id;
  const turbine = turbines.get(draft.turbine_id);
  const item =
    'inspector_id' in draft
      ? summarizeInspection(draft, templates.get(draft.template_version_id))
      : summarizeReport(draft);

  return (
    <CardRow
      leading={turbine && <TurbineTag tag={turbine.tag} />}
      title={getHistoryTitle(item)}
      subtitle={isOwn ? undefined : people.get(authorId)?.display_name}
      onPress={() =>
        isOwn ? navigation.navigate('InspectionRun', { inspectionId: draft.id }) : openRecord(item)
      }
    >
      <Badge {...historyTypeAppearances[item.type]} tone="neutral" />
      <AppText variant="secondary">{formatTimeAgo(draft.updated_at, now)}</AppText>
      <SyncStateIndicator syncState={draft.syncState} />
    </CardRow>
  );
}
