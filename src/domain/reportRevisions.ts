import type { Report, ReportContent } from '../api/generated';
import { toMilliseconds } from './siteTime';

/** A report's content at one revision. `content.updated_at` is when that revision was written. */
export interface NumberedRevision {
  revision: number;
  content: ReportContent;
}

const COMPARABLE_VALUES = {
  turbine_id: content => content.turbine_id,
  error_codes: content => [...content.error_codes].sort().join(),
  started_at: content => toMilliseconds(content.started_at),
  ended_at: content => toMilliseconds(content.ended_at),
  problem: content => content.problem.trim(),
  solution: content => content.solution.trim(),
  parts: content => content.parts?.trim() ?? '',
} satisfies Record<string, (content: ComparableContent) => string | number>;

type ComparableContent = Omit<ReportContent, 'updated_at'>;
export type RevisedField = keyof typeof COMPARABLE_VALUES;

/** Returns the current and the superseded revisions, newest first. */
export function listRevisions(
  report: ReportContent & Pick<Report, 'revision' | 'revisions'>,
): NumberedRevision[] {
  const supersededRevisions = report.revisions
    .map(({ revision, snapshot }) => ({ revision, content: snapshot }))
    .sort((first, second) => second.revision - first.revision);
  return [{ revision: report.revision, content: report }, ...supersededRevisions];
}

/** Returns the fields that differ between `previous` and `current`, in the order of the form. */
export function findChangedFields(
  previous: ComparableContent,
  current: ComparableContent,
): RevisedField[] {
  return (Object.keys(COMPARABLE_VALUES) as RevisedField[]).filter(
    field => COMPARABLE_VALUES[field](previous) !== COMPARABLE_VALUES[field](current),
  );
}
