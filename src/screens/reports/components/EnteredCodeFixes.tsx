import { useWatch, type Control } from 'react-hook-form';

import { PastFixesCard } from '../../../components/pastFixes/PastFixesCard';
import { isValidErrorCode } from '../../../domain/errorCodes';
import type { ReportFormValues } from '../../../domain/reportValidation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';

/** The codes include the one being typed, and each keystroke must not become a request. */
const LOOKUP_DELAY_MS = 400;

interface Props {
  control: Control<ReportFormValues>;
  reportId: string;
}

export function EnteredCodeFixes({ control, reportId }: Props) {
  const turbineId = useWatch({ control, name: 'turbine_id' });
  const errorCodes = useDebouncedValue(useWatch({ control, name: 'error_codes' }), LOOKUP_DELAY_MS);

  return (
    <PastFixesCard
      turbineId={turbineId}
      errorCodes={errorCodes.filter(isValidErrorCode)}
      excludedReportId={reportId}
    />
  );
}
