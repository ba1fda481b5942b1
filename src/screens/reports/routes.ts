export type ReportRoutes = {
  ReportDetail: { reportId: string };
  ReportRevision: { reportId: string; revision: number };
  /** Edits or amends `reportId`, or creates a report that the other parameters prefill. */
  ReportEditor: { reportId?: string; taskId?: string; turbineId?: string } | undefined;
  Drafts: undefined;
};
