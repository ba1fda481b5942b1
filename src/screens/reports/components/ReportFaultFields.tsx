import { useController, type Control } from 'react-hook-form';

import { ErrorCodesField } from '../../../components/ErrorCodesField';
import { TurbineField } from '../../../components/TurbineField';
import { Card } from '../../../components/ui/Card';
import type { ReportFormValues } from '../../../domain/reportValidation';
import { useCachedRecord } from '../../../hooks/useRecords';
import { NoCodeCheckbox } from './NoCodeCheckbox';
import { ReportTimeFields } from './ReportTimeFields';

interface Props {
  control: Control<ReportFormValues>;
  /** The site that the saved report or its task is bound to. */
  siteId?: string;
  taskTurbineId?: string;
}

/** Where and when the fault was: turbine, error codes, start and end. */
export function ReportFaultFields({ control, siteId, taskTurbineId }: Props) {
  const turbineId = useController({ control, name: 'turbine_id' });
  const codes = useController({ control, name: 'error_codes' });
  const noCode = useController({ control, name: 'no_error_code', rules: { deps: 'error_codes' } });
  const turbine = useCachedRecord('turbine', turbineId.field.value);
  const differsFromTask = taskTurbineId !== undefined && taskTurbineId !== turbineId.field.value;

  function changeCodes(newCodes: string[]) {
    if (newCodes.length > 0 && noCode.field.value) {
      noCode.field.onChange(false);
    }
    codes.field.onChange(newCodes);
  }

  return (
    <Card>
      <TurbineField
        siteId={siteId}
        value={turbineId.field.value}
        onChange={turbineId.field.onChange}
        hint={
          differsFromTask ? 'The task is on another turbine, so this won’t complete it.' : undefined
        }
        error={turbineId.fieldState.error?.message}
      />
      <ErrorCodesField
        turbineId={turbine?.id}
        value={codes.field.value}
        onChange={changeCodes}
        error={codes.fieldState.error?.message}
        trailing={
          codes.field.value.length === 0 && (
            <NoCodeCheckbox isChecked={noCode.field.value} onChange={noCode.field.onChange} />
          )
        }
      />
      <ReportTimeFields control={control} siteId={turbine?.site_id} />
    </Card>
  );
}
