import type { HistoryItem } from '../api/generated';
import {
  dayLogCategoryAppearances,
  historyTypeAppearances,
  taskStatusAppearances,
  type Appearance,
} from '../theme/appearances';

const MAX_LISTED_CODE_COUNT = 2;
const MAX_TITLE_LENGTH = 80;

/** Describes the item's outcome: a task's status, an inspection's failures or a report's revision. */
export function getHistoryAppearance(item: HistoryItem): Appearance {
  const appearance = historyTypeAppearances[item.type];
  if (item.task_status) {
    return taskStatusAppearances[item.task_status];
  }
  if (item.failed_item_count) {
    return { ...appearance, label: `${item.failed_item_count} failed`, tone: 'danger' };
  }
  if (item.revision && item.revision > 1) {
    return { ...appearance, label: `Revision ${item.revision}` };
  }
  return appearance;
}

/** A report may have no problem and a day log entry no note, so other text takes their place. */
export function getHistoryTitle(item: HistoryItem): string {
  const { label } = item.category
    ? dayLogCategoryAppearances[item.category]
    : historyTypeAppearances[item.type];
  const title = (item.title || item.summary || label).replace(/\s+/g, ' ');
  return title.length > MAX_TITLE_LENGTH
    ? `${title.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$/, '')}…`
    : title;
}

/** "E-104, E-311 +2", or "Code 710" where a bare number would not read as a code. */
export function formatErrorCodeList(codes: readonly string[]): string {
  const listedCodes = codes.slice(0, MAX_LISTED_CODE_COUNT).join(', ').replace(/^\d/, 'Code $&');
  const omittedCount = codes.length - MAX_LISTED_CODE_COUNT;
  return omittedCount > 0 ? `${listedCodes} +${omittedCount}` : listedCodes;
}
