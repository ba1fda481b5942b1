import type { ChecklistItem, ChecklistSection, InspectionItemResult } from '../../../api/generated';

export interface ResultRow {
  kind: 'failure' | 'result';
  item: ChecklistItem;
  sectionTitle: string;
  itemResult?: InspectionItemResult;
}

export type DetailRow =
  ResultRow | { kind: 'facts' } | { kind: 'heading'; title: string; count: number };

function prependHeading(title: string, rows: ResultRow[]): DetailRow[] {
  return rows.length === 0 ? [] : [{ kind: 'heading', title, count: rows.length }, ...rows];
}

/** Lists the failed items first, then who inspected and when, then the other items under their sections. */
export function listDetailRows(
  sections: readonly ChecklistSection[],
  results: readonly InspectionItemResult[],
): DetailRow[] {
  const resultsByKey = new Map(results.map(result => [result.item_key, result]));
  const sectionRows = sections.map(({ title, items }) => ({
    title,
    rows: items.map((item): ResultRow => {
      const itemResult = resultsByKey.get(item.key);
      return {
        kind: itemResult?.result === 'fail' ? 'failure' : 'result',
        item,
        sectionTitle: title,
        itemResult,
      };
    }),
  }));
  const failedRows = sectionRows.flatMap(({ rows }) => rows.filter(row => row.kind === 'failure'));
  const otherRows = sectionRows.flatMap(({ title, rows }) =>
    prependHeading(
      title,
      rows.filter(row => row.kind === 'result'),
    ),
  );
  return [...prependHeading('Failed items', failedRows), { kind: 'facts' }, ...otherRows];
}
