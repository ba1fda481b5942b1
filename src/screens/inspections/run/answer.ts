import type {
  ChecklistItem,
  InspectionItemResult,
  InspectionResultInput,
  ItemResult,
  ReadingLimits,
} from '../../../api/generated';
import { validateItemResult, type ItemErrorCode } from '../../../domain/inspectionValidation';
import {
  formatReadingValue,
  isInvalidReadingText,
  isOutOfRange,
  parseReading,
} from '../../../domain/readings';

/** One item's input, as the inspector typed it. */
export interface Answer {
  id: string;
  result?: ItemResult;
  /** The result that the inspector tapped, restored when a reading returns within its limits. */
  chosenResult?: ItemResult;
  note: string;
  readingText: string;
  /** Whether the note and attachments show even without a Fail. It is not stored. */
  isFindingOpen?: boolean;
  /** Set while the answer is still the one that a colleague gave before a handover. */
  colleagueId?: string;
}

export type AnswerErrorCode = ItemErrorCode | 'reading_invalid';

export function toAnswer(itemResult: InspectionItemResult, inspectorId: string): Answer {
  return {
    id: itemResult.id,
    result: itemResult.result,
    chosenResult: itemResult.result,
    note: itemResult.note ?? '',
    readingText: formatReadingValue(itemResult.reading),
    isFindingOpen: Boolean(itemResult.note) || itemResult.attachments.length > 0,
    colleagueId: itemResult.answered_by === inspectorId ? undefined : itemResult.answered_by,
  };
}

export function toResultInput(itemKey: string, answer: Answer): InspectionResultInput {
  return {
    id: answer.id,
    item_key: itemKey,
    result: answer.result,
    note: answer.note.trim() || undefined,
    reading: parseReading(answer.readingText),
  };
}

/** A reading out of range preselects Fail. Typing "180" passes through "1", so that is reversible. */
export function applyReadingText(
  answer: Answer,
  readingText: string,
  limits: ReadingLimits,
): Answer {
  const value = parseReading(readingText);
  const isFailing = value !== undefined && isOutOfRange(value, limits);
  return { ...answer, readingText, result: isFailing ? 'fail' : answer.chosenResult };
}

export function validateAnswer(
  item: ChecklistItem,
  answer: Answer | undefined,
): AnswerErrorCode | undefined {
  return answer && isInvalidReadingText(answer.readingText)
    ? 'reading_invalid'
    : validateItemResult(item, answer);
}
