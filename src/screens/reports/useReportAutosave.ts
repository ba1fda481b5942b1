import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useToast } from '../../components/ui/useToast';
import {
  getReportAutosaveKey,
  isReportUnchanged,
  type ReportAutosave,
} from '../../domain/reportDrafts';
import type { ReportFormValues } from '../../domain/reportValidation';
import { toInstant } from '../../domain/siteTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttachments } from '../../hooks/useAttachments';
import { useAutosave } from '../../hooks/useAutosave';
import { useGetNow } from '../../hooks/useClock';
import { useOnFormInput } from '../../hooks/useOnFormInput';
import { getAttachmentOwner } from './getAttachmentOwner';
import type { ReportSource } from './useReportSource';

/** Stores every change of `form` on the device, and says where it is when the user leaves. */
export function useReportAutosave(source: ReportSource, form: UseFormReturn<ReportFormValues>) {
  const { reportId, taskId, report } = source;
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getNow = useGetNow();
  const { save, clear, error } = useAutosave<ReportAutosave>(getReportAutosaveKey(reportId));
  const hasUnsavedAttachments = useAttachments(getAttachmentOwner(reportId)).length > 0 && !report;
  const hasUnsavedInputRef = useRef(false);

  useOnFormInput(form, hasUnsavedAttachments, values => {
    if (isReportUnchanged(report, values)) {
      void clearInput();
      return;
    }
    hasUnsavedInputRef.current = true;
    void save({
      reportId,
      taskId,
      baseRevision: report?.revision,
      values,
      savedAt: toInstant(getNow()),
    });
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasUnsavedInputRef.current && !error) {
          showToast('Kept in Drafts on this phone');
        }
      }),
    [navigation, showToast, error],
  );

  function clearInput(): Promise<void> {
    hasUnsavedInputRef.current = false;
    return clear();
  }

  const hasInput = form.formState.isDirty || hasUnsavedAttachments || source.autosave !== undefined;
  return { hasInput, clear: clearInput, error };
}
