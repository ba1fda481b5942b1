import type { ReportEditorMode } from './useReportSource';

export const EDITOR_LABELS: Record<ReportEditorMode, { title: string; submit: string }> = {
  new: { title: 'New report', submit: 'Submit report' },
  draft: { title: 'Edit draft', submit: 'Submit report' },
  amendment: { title: 'Amend report', submit: 'Save amendment' },
  correction: { title: 'Correct report', submit: 'Send again' },
};
