import type { ImportResult } from '../../api/generated';

export const OUTCOMES = ['create', 'update', 'reject'] as const;

export type Outcome = (typeof OUTCOMES)[number];

export interface OutcomeRow {
  outcome: Outcome;
  rowNumber: number;
  title: string;
  summary: string;
}

/** Rejections and updates come first, because they are what the user must check. */
export function listOutcomeRows(result: ImportResult): OutcomeRow[] {
  const rejectedRows = result.rejected_rows.map<OutcomeRow>(row => ({
    outcome: 'reject',
    rowNumber: row.row_number,
    title: `Row ${row.row_number}`,
    summary: row.message,
  }));
  const acceptedRows = result.preview_rows.map<OutcomeRow>(row => ({
    outcome: row.action,
    rowNumber: row.row_number,
    title: row.title,
    summary: row.summary,
  }));
  return [
    ...rejectedRows,
    ...acceptedRows.filter(row => row.outcome === 'update'),
    ...acceptedRows.filter(row => row.outcome === 'create'),
  ];
}

/** The totals, which can exceed the number of rows that the server lists. */
export function countOutcomes(result: ImportResult): Record<Outcome, number> {
  return {
    create: result.created_count,
    update: result.updated_count,
    reject: result.rejected_count,
  };
}
