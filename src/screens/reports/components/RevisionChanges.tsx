import type { ReportContent } from '../../../api/generated';
import { DetailRow } from '../../../components/ui/DetailRow';
import { RowGroup } from '../../../components/ui/RowGroup';
import { findChangedFields, type RevisedField } from '../../../domain/reportRevisions';
import { formatDateTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useReferenceLookup, useSiteTimezone } from '../../../hooks/useReferenceData';
import { REVISED_FIELD_LABELS } from '../revisedFieldLabels';
import { TextDifference } from './TextDifference';

interface Props {
  previous: ReportContent;
  current: ReportContent;
  siteId: string;
}

export function RevisionChanges({ previous, current, siteId }: Props) {
  const now = useNow();
  const timezone = useSiteTimezone(siteId);
  const { turbines } = useReferenceLookup();
  const changedFields = findChangedFields(previous, current);

  const formatters: Record<RevisedField, (content: ReportContent) => string> = {
    turbine_id: content => turbines.get(content.turbine_id)?.tag ?? '',
    error_codes: content => content.error_codes.join(' ') || 'No code',
    started_at: content => formatDateTime(content.started_at, timezone, now),
    ended_at: content => formatDateTime(content.ended_at, timezone, now),
    problem: content => content.problem,
    solution: content => content.solution,
    parts: content => content.parts ?? '',
  };

  return (
    <RowGroup>
      {changedFields.length === 0 && <DetailRow label="No field changed" />}
      {changedFields.map(field => (
        <DetailRow key={field} stacked label={REVISED_FIELD_LABELS[field]}>
          <TextDifference
            previousText={formatters[field](previous)}
            currentText={formatters[field](current)}
          />
        </DetailRow>
      ))}
    </RowGroup>
  );
}
