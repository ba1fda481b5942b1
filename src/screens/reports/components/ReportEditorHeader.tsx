import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { BarHeader } from '../../../components/ui/BarHeader';
import { findChangedFields } from '../../../domain/reportRevisions';
import type { ReportFormValues } from '../../../domain/reportValidation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useUnfinishedReports } from '../../../hooks/useUnfinishedReports';
import { EDITOR_LABELS } from '../editorLabels';
import type { ReportSource } from '../useReportSource';

/** Without it, the confirmation would flash between keystrokes. */
const CONFIRMATION_DELAY_MS = 1000;

interface Props {
  source: ReportSource;
  control: Control<ReportFormValues>;
  children: ReactNode;
}

/** Confirms the autosave only while device storage has everything that the form shows. */
export function ReportEditorHeader({ source, control, children }: Props) {
  const task = useCachedRecord('task', source.taskId);
  const formValues = useWatch({ control, compute: (values: ReportFormValues) => values });
  const storedValues = useUnfinishedReports().find(
    ({ reportId, kind }) => reportId === source.reportId && kind !== 'draft',
  )?.values;
  const isIdle = useDebouncedValue(storedValues, CONFIRMATION_DELAY_MS) === storedValues;
  const isStored = storedValues && findChangedFields(storedValues, formValues).length === 0;
  const reference =
    source.report?.reference_number ?? (task && `For ${task.reference_number ?? task.title}`);
  const subtitle = [reference, isStored && isIdle && 'Autosaved'].filter(Boolean).join(' · ');

  return (
    <BarHeader
      leading="close"
      title={EDITOR_LABELS[source.mode].title}
      subtitle={subtitle || 'Saves as you type'}
    >
      {children}
    </BarHeader>
  );
}
