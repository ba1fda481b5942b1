import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useToast } from '../../components/ui/useToast';
import { getReportAutosaveKey, type ReportAutosave } from '../../domain/reportDrafts';
import type { ReportFormValues } from '../../domain/reportValidation';
import { toInstant } from '../../domain/siteTime';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAutosave } from '../../hooks/useAutosave';
import { useGetNow } from '../../hooks/useClock';
import type { ReportSource } from './useReportSource';

/** Stores every change of `form` on the device, and says where it is when the user leaves. */
export function useReportAutosave(
  { reportId, taskId, report }: ReportSource,
  { getValues, subscribe }: UseFormReturn<ReportFormValues>,
) {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const getNow = useGetNow();
  const { save, clear, error } = useAutosave<ReportAutosave>(getReportAutosaveKey(reportId));
  const hasUnsavedInputRef = useRef(false);
  const baseRevision = report?.revision;

  const saveInput = useCallback(() => {
    hasUnsavedInputRef.current = true;
    void save({
      reportId,
      taskId,
      baseRevision,
      values: getValues(),
      savedAt: toInstant(getNow()),
    });
  }, [save, reportId, taskId, baseRevision, getValues, getNow]);

  useEffect(
    () => subscribe({ formState: { values: true }, callback: saveInput }),
    [subscribe, saveInput],
  );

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

  return { clear: clearInput, error };
}
