import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import type { ReportContent } from '../../../api/generated';
import { ListRow } from '../../../components/ui/ListRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { findChangedFields, listRevisions } from '../../../domain/reportRevisions';
import { formatDateTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useSiteTimezone } from '../../../hooks/useReferenceData';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { LocalReport } from '../../../redux/records/types';
import { REVISED_FIELD_LABELS } from '../revisedFieldLabels';

function describeRevision(previous: ReportContent | undefined, current: ReportContent): string {
  if (!previous) {
    return 'Original';
  }
  const labels = findChangedFields(previous, current).map(field => REVISED_FIELD_LABELS[field]);
  return `Changed ${labels.join(', ').toLowerCase() || 'nothing'}`;
}

interface Props {
  report: LocalReport;
}

export function RevisionList({ report }: Props) {
  const navigation = useAppNavigation();
  const now = useNow();
  const timezone = useSiteTimezone(report.site_id);
  const revisions = listRevisions(report);

  return (
    <>
      <SectionHeading title="Revisions" count={revisions.length} />
      <RowGroup>
        {revisions.map(({ revision, content }, index) => (
          <ListRow
            key={revision}
            icon={revision > 1 ? PencilLine : Check}
            tone={index === 0 ? 'primary' : 'neutral'}
            title={`Revision ${revision}`}
            subtitle={[
              describeRevision(revisions[index + 1]?.content, content),
              formatDateTime(content.updated_at, timezone, now),
            ].join(' · ')}
            onPress={() => navigation.navigate('ReportRevision', { reportId: report.id, revision })}
          />
        ))}
      </RowGroup>
    </>
  );
}
