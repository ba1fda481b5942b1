import { weakMapMemoize } from '@reduxjs/toolkit';
import type { InspectionItemResult, InspectionResultInput } from '../../api/generated';
import type { LocalInspection } from '../records/types';
import type { OutboxItem } from './types';

type InspectionSave = OutboxItem<'createInspection' | 'updateInspection'>;

function buildDraft(item: OutboxItem<'createInspection'>): LocalInspection {
  const { id, turbine_id, task_id, template_version_id, started_at } = item.payload;
  return {
    id,
    site_id: item.siteId,
    turbine_id,
    task_id: task_id ?? undefined,
    template_version_id,
    inspector_id: item.userId,
    status: 'draft',
    started_at,
    updated_at: item.occurredAt,
    results: [],
    change_number: 0,
  };
}

/** Memoised, so that one answer does not re-render the checklist's other items. */
const buildResult = weakMapMemoize(
  (
    input: InspectionResultInput,
    previousResult: InspectionItemResult | undefined,
    inspectionId: string,
    userId: string,
  ): InspectionItemResult => ({
    ...input,
    inspection_id: inspectionId,
    note: input.note ?? undefined,
    answered_by: userId,
    attachments: previousResult?.attachments ?? [],
  }),
);

function mergeResults(inspection: LocalInspection, item: InspectionSave): InspectionItemResult[] {
  const resultsByKey = new Map(inspection.results.map(result => [result.item_key, result]));
  for (const input of item.payload.results) {
    const previousResult = resultsByKey.get(input.item_key);
    resultsByKey.set(
      input.item_key,
      buildResult(input, previousResult, inspection.id, item.userId),
    );
  }
  return [...resultsByKey.values()];
}

function applySave(inspection: LocalInspection, item: InspectionSave): LocalInspection {
  const results = mergeResults(inspection, item);
  const savedInspection = { ...inspection, results, updated_at: item.occurredAt };
  // Only a draft can be edited, so a refused submission must show as one.
  return item.payload.status === 'submitted' && item.status !== 'refused'
    ? { submitted_at: item.occurredAt, ...savedInspection, status: 'submitted' }
    : savedInspection;
}

export function applyInspectionItem(
  inspection: LocalInspection | undefined,
  item: OutboxItem,
): LocalInspection | undefined {
  if (item.operation === 'createInspection') {
    return applySave(inspection ?? buildDraft(item), item);
  }
  if (inspection && item.operation === 'updateInspection') {
    return applySave(inspection, item);
  }
  if (inspection && item.operation === 'reviewInspection') {
    return {
      ...inspection,
      review: { decision: 'reviewed', by_user: item.userId, at: item.occurredAt },
    };
  }
  return inspection;
}
