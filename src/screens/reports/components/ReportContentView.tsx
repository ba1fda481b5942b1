import type { ReportContent } from '../../../api/generated';
import { TurbineRow } from '../../../components/TurbineRow';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { DetailRow } from '../../../components/ui/DetailRow';
import { Inline } from '../../../components/ui/Inline';
import { RowGroup } from '../../../components/ui/RowGroup';
import {
  describeTimezone,
  formatDateTime,
  formatDuration,
  toMilliseconds,
} from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useErrorCodeDescriptions } from '../../../hooks/useErrorCodeDescriptions';
import { usePerson, useSiteTimezone } from '../../../hooks/useReferenceData';

/** A longer problem is shown as a paragraph. */
const MAX_HEADING_LENGTH = 100;

interface Props {
  content: ReportContent;
  siteId: string;
  authorId: string;
}

/** The read-only fields of a report or of one of its revisions. */
export function ReportContentView({ content, siteId, authorId }: Props) {
  const now = useNow();
  const timezone = useSiteTimezone(siteId);
  const author = usePerson(authorId);
  const codeDescriptions = useErrorCodeDescriptions(content.turbine_id);
  const timezoneName = describeTimezone(timezone, content.started_at);
  const durationMs = toMilliseconds(content.ended_at) - toMilliseconds(content.started_at);
  const { problem = '' } = content;
  const isProblemLong = problem.length > MAX_HEADING_LENGTH;

  return (
    <>
      {problem !== '' && !isProblemLong && (
        <AppText selectable role="heading" variant="heading">
          {problem}
        </AppText>
      )}
      <TurbineRow turbineId={content.turbine_id} />
      <RowGroup>
        <DetailRow stacked label="Error codes" value={content.error_codes.length ? '' : 'No code'}>
          {content.error_codes.map(code => (
            <Inline key={code}>
              <Badge label={code} tone="primary" />
              <AppText>{codeDescriptions.get(code)}</AppText>
            </Inline>
          ))}
        </DetailRow>
        {isProblemLong && <DetailRow stacked label="Problem" value={problem} />}
        <DetailRow stacked label="Solution applied" value={content.solution || 'Not written yet'} />
        {content.parts ? <DetailRow stacked label="Parts used" value={content.parts} /> : null}
      </RowGroup>
      <RowGroup>
        <DetailRow label="Start" value={formatDateTime(content.started_at, timezone, now)} />
        <DetailRow label="End" value={formatDateTime(content.ended_at, timezone, now)} />
        <DetailRow label="Duration" value={formatDuration(durationMs)} />
        {timezoneName && <DetailRow label="Timezone" value={timezoneName} />}
        {author && <DetailRow label="Written by" value={author.display_name} />}
      </RowGroup>
    </>
  );
}
