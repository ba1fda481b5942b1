import type { ErrorCode } from '../../api/generated';
import { CodeFixesCard } from './CodeFixesCard';

/** Each code costs a request and a card, and a pasted alarm list can have 50. */
const MAX_CODE_COUNT = 5;

interface Props {
  /** Absent while a form has no turbine yet. */
  turbineId?: string;
  errorCodes: readonly ErrorCode[];
  /** The report being edited, which is not a past fix of itself. */
  excludedReportId?: string;
  /** The task being shown, whose own reports are not past fixes. */
  excludedTaskId?: string;
}

/** What fixed each code before, on this turbine and its model. Renders nothing without fixes. */
export function PastFixesCard({ turbineId, errorCodes, ...exclusions }: Props) {
  if (!turbineId) {
    return null;
  }
  return errorCodes
    .slice(0, MAX_CODE_COUNT)
    .map(errorCode => (
      <CodeFixesCard key={errorCode} turbineId={turbineId} errorCode={errorCode} {...exclusions} />
    ));
}
