import type { ChecklistItem, InspectionResultInput } from '../api/generated';

export const MAX_ITEM_NOTE_LENGTH = 2000;

export type ItemErrorCode = 'result_required' | 'note_required';

/** Returns the rule that `answer` breaks on submission. A draft may break any of them. */
export function validateItemResult(
  item: ChecklistItem,
  answer: Pick<InspectionResultInput, 'result' | 'note'> | undefined,
): ItemErrorCode | undefined {
  if (!answer?.result) {
    return item.required ? 'result_required' : undefined;
  }
  return answer.result === 'fail' && !answer.note?.trim() ? 'note_required' : undefined;
}
