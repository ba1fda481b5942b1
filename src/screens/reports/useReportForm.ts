import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import type { SubmissionStatus } from '../../api/generated';
import { useErrorToast } from '../../components/sync/useErrorToast';
import { useToast } from '../../components/ui/useToast';
import { findChangedFields } from '../../domain/reportRevisions';
import {
  createReportSubmissionSchema,
  reportDraftSchema,
  type ReportFormValues,
} from '../../domain/reportValidation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGetNow } from '../../hooks/useClock';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useReferenceLookup } from '../../hooks/useReferenceData';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useReportAutosave } from './useReportAutosave';
import type { ReportSource } from './useReportSource';

/** The editor's form state, and the command that saves it as a draft or submits it. */
export function useReportForm(source: ReportSource) {
  const { mode, reportId, taskId, report } = source;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const getNow = useGetNow();
  const isOnline = useIsOnline();
  const { saveReport } = useFieldCommands();
  const { turbines } = useReferenceLookup();
  const requestedStatusRef = useRef<SubmissionStatus>('submitted');

  const form = useForm<ReportFormValues>({
    defaultValues: source.initialValues,
    // Focus would scroll past an earlier invalid field that is not a text input.
    shouldFocusError: false,
    resolver: (values, ...resolverArguments) => {
      const isDraft = requestedStatusRef.current === 'draft';
      const schema = isDraft ? reportDraftSchema : createReportSubmissionSchema(getNow());
      // Restored input can name a turbine of a site that the user has since lost.
      const turbine_id = turbines.has(values.turbine_id) ? values.turbine_id : '';
      return zodResolver(schema)({ ...values, turbine_id }, ...resolverArguments);
    },
  });
  const autosave = useReportAutosave(source, form);

  /** Returns the confirmation to show. */
  async function storeReport(values: ReportFormValues, status: SubmissionStatus): Promise<string> {
    if (mode === 'amendment' && report && findChangedFields(report, values).length === 0) {
      return `No changes, so this is still revision ${report.revision}`;
    }
    await saveReport({
      ...values,
      id: reportId,
      task_id: taskId,
      revision: report?.revision,
      status,
    });
    if (status === 'draft') {
      return 'Draft saved';
    }
    if (!isOnline) {
      return 'Report saved. It sends when you have signal.';
    }
    return mode === 'amendment' ? 'Report amended' : 'Report submitted';
  }

  function saveAs(status: SubmissionStatus): Promise<void> {
    requestedStatusRef.current = status;
    return form.handleSubmit(async values => {
      try {
        const confirmation = await storeReport(values, status);
        await autosave.clear();
        showToast(confirmation);
        navigation.goBack();
      } catch (error) {
        showError(error);
      }
    })();
  }

  return { form, autosave, saveAs };
}
