import { getProblem } from '../../api/apiError';
import type { ImportResult } from '../../api/generated';
import { formatCount } from '../../domain/formatCount';

export const FILE_TOO_LARGE_MESSAGE = 'The file is over 10 MB. Split it, or remove unused columns.';

const FILE_MESSAGES_BY_CODE: Record<string, string> = {
  too_many_rows: 'The file has over 50,000 rows. Split it into smaller files.',
  too_many_columns: 'The file has over 500 columns. Remove those you don’t need.',
  unsupported_format: 'Save it as CSV or as an Excel workbook (xlsx) without a password.',
  malformed: 'It is damaged, or has a quotation mark that is never closed. Save it again as xlsx.',
  no_rows: 'It needs a row of column names, and at least one row below that.',
};

/** Returns undefined unless the file itself was refused, in which case a retry cannot succeed. */
export function describeFileError(error: unknown): string | undefined {
  const problem = getProblem(error);
  if (problem?.status === 413) {
    return FILE_TOO_LARGE_MESSAGE;
  }
  const fileError = problem?.errors?.find(({ field }) => field === 'file');
  return fileError && FILE_MESSAGES_BY_CODE[fileError.code];
}

/** "6 added, 1 updated, 2 unchanged" */
export function summarizeImport(result: ImportResult): string {
  const counts = {
    added: result.created_count,
    updated: result.updated_count,
    unchanged: result.unchanged_count,
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ');
}

/** Says what the counts of a dry run leave out. */
export function describePreview(result: ImportResult, rowNoun: string): string {
  const { created_count, updated_count, unchanged_count, rejected_count } = result;
  const sentences = [
    created_count + updated_count > 0 ? 'Nothing is saved yet.' : 'There is nothing to import.',
    unchanged_count > 0 &&
      `${formatCount(unchanged_count, `${rowNoun} is`, `${rowNoun}s are`)} already up to date.`,
    rejected_count > 0 && 'Rejected rows are left out.',
  ];
  return sentences.filter(Boolean).join(' ');
}
