import { useEffect, useState } from 'react';

import { createId } from '../../domain/createId';
import { toReportFormValues, type UnfinishedReport } from '../../domain/reportDrafts';
import type { ReportFormValues } from '../../domain/reportValidation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useGetNow } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useRecord';
import { useCachedRecord } from '../../hooks/useRecords';
import { useUnfinishedReports } from '../../hooks/useUnfinishedReports';
import { useUnsavedOwnerIds } from '../../hooks/useUnsavedOwnerIds';
import type { LocalReport } from '../../redux/records/types';
import { createDefaultReportValues } from './reportDefaults';
import type { ReportRoutes } from './routes';

/** `correction` replaces a submission that did not reach the server. */
export type ReportEditorMode = 'new' | 'draft' | 'amendment' | 'correction';

/** What the editor opened. It stays constant, so that synchronization never replaces typed text. */
export interface ReportSource {
  mode: ReportEditorMode;
  reportId: string;
  taskId?: string;
  report?: LocalReport;
  /** Input from an earlier visit that was never saved to the record. */
  autosave?: UnfinishedReport;
  initialValues: ReportFormValues;
}

export function getEditorMode(report: LocalReport | undefined): ReportEditorMode {
  if (!report) {
    return 'new';
  }
  if (report.status === 'draft') {
    return 'draft';
  }
  return report.syncState === 'failed' ? 'correction' : 'amendment';
}

/** Resolves the route to a record, to a task's unfinished report, or to a new report. */
export function useReportSource({
  reportId,
  taskId,
  turbineId,
}: ReportRoutes['ReportEditor'] = {}) {
  const [source, setSource] = useState<ReportSource>();
  const navigation = useAppNavigation();
  const getNow = useGetNow();
  const task = useCachedRecord('task', taskId);
  const unfinishedReports = useUnfinishedReports();
  const unsavedOwnerIds = useUnsavedOwnerIds('report');

  const unfinished = unfinishedReports.find(candidate =>
    reportId
      ? candidate.reportId === reportId
      : taskId !== undefined && candidate.taskId === taskId && candidate.kind !== 'amendment',
  );
  const autosave = unfinished?.kind === 'draft' ? undefined : unfinished;
  const existingId = reportId ?? unfinished?.reportId;
  // Drafts are always cached, so the server has nothing to add to unsaved input.
  const isUnsaved = autosave?.kind === 'unsaved' || unsavedOwnerIds.some(id => id === existingId);
  const requiredId = isUnsaved ? undefined : existingId;
  const lookup = useRecord('report', source ? undefined : requiredId);
  const report = useCachedRecord('report', existingId);

  // An amendment outlives a report that was discarded, or lost in a database restore.
  const isOrphanedInput = autosave !== undefined && lookup.status === 'not_found';

  if (!source && (report || !requiredId || isOrphanedInput)) {
    const savedValues = autosave?.values ?? (report && toReportFormValues(report));
    setSource({
      mode: getEditorMode(report),
      reportId: existingId ?? createId(),
      taskId: report?.task_id ?? unfinished?.taskId ?? taskId,
      report,
      autosave,
      initialValues: savedValues ?? createDefaultReportValues(getNow(), task, turbineId),
    });
  }

  // The biometric lock remounts the editor from its route, which must then name the stored input.
  const storedId = unfinishedReports.find(other => other.reportId === source?.reportId)?.reportId;
  useEffect(() => {
    if (storedId && !reportId) {
      navigation.setParams({ reportId: storedId });
    }
  }, [navigation, storedId, reportId]);

  return { source, lookup };
}
