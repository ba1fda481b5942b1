// The v5 of react-native-uuid does not follow RFC 9562: it keeps the hash's hex characters.
import { v5 as deriveUuid } from 'uuid';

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
import { DOUBLE_TAP_INTERVAL_MS } from '../../../hooks/useHasJustChanged';

/** One item's input, as the inspector typed it. */
export interface Answer {
  id: string;
  result?: ItemResult;
  /** The result that the inspector tapped, restored when a reading returns within its limits. */
  chosenResult?: ItemResult;
  /** When the inspector last tapped a result. It is not stored. */
  tappedAtMs?: number;
  note: string;
  readingText: string;
  /** Whether the note and attachments show even without a Fail. It is not stored. */
  isFindingOpen?: boolean;
  /** Set while the answer is still the one that a colleague gave before a handover. */
  colleagueId?: string;
}

export type AnswerErrorCode = ItemErrorCode | 'reading_invalid';

/** Attachments name their answer's ID, so two offline phones must give an item the same one. */
export function createEmptyAnswer(inspectionId: string, itemKey: string): Answer {
  return {
    id: deriveUuid(`${inspectionId}/${itemKey}`, deriveUuid.URL),
    note: '',
    readingText: '',
  };
}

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

/** Tapping the chosen result clears an optional item, except as the second half of a double tap. */
export function applyResultTap(
  answer: Answer,
  item: ChecklistItem,
  tappedResult: ItemResult,
  tappedAtMs: number,
): Answer {
  const isChosen = answer.chosenResult === tappedResult && answer.result === tappedResult;
  const isDoubleTap = tappedAtMs - (answer.tappedAtMs ?? 0) < DOUBLE_TAP_INTERVAL_MS;
  const result = isChosen && !item.required && !isDoubleTap ? undefined : tappedResult;
  return { ...answer, result, chosenResult: result, tappedAtMs };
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
