/** Searches cached records by the rules of `GET /history`, and merges them with its pages. */
import type {
  ChecklistTemplate,
  DayLogEntry,
  HistoryItem,
  Inspection,
  Report,
  SearchHistoryApiArg,
  Site,
  Task,
  Turbine,
} from '../api/generated';
import {
  summarizeDayLogEntry,
  summarizeInspection,
  summarizeReport,
  summarizeTask,
  type Unconfirmed,
} from './historyItems';
import { addDays, parseSiteDateTime, toMilliseconds } from './siteTime';
import { createTextScorer, splitSearchWords } from './textSearch';

export type HistoryFilters = Omit<
  SearchHistoryApiArg,
  'taskId' | 'awaitingReview' | 'limit' | 'cursor'
>;

export interface HistoryCache {
  reports: readonly Unconfirmed<Report>[];
  inspections: readonly Unconfirmed<Inspection>[];
  tasks: readonly Unconfirmed<Task>[];
  dayLogEntries: readonly DayLogEntry[];
  sites: ReadonlyMap<string, Site>;
  turbines: ReadonlyMap<string, Turbine>;
  templates: ReadonlyMap<string, ChecklistTemplate>;
}

interface Candidate {
  record: object;
  item: HistoryItem;
  /** Searchable text that `item` omits. */
  details?: string;
}

/** Records are immutable, so each is split into words once. */
const wordsByRecord = new WeakMap<object, string[]>();

function getSearchWords(record: object, texts: (string | undefined)[]): string[] {
  const words = wordsByRecord.get(record) ?? splitSearchWords(texts.join(' '));
  wordsByRecord.set(record, words);
  return words;
}

function listCandidates(cache: HistoryCache, filters: HistoryFilters): Candidate[] {
  const isInScope = (record: { site_id: string; turbine_id?: string; status?: string }) =>
    record.status !== 'draft' &&
    (!filters.siteId || record.site_id === filters.siteId) &&
    (!filters.turbineId || record.turbine_id === filters.turbineId);
  const dayLogEntries = filters.includeDayLogs ? cache.dayLogEntries.filter(isInScope) : [];

  return [
    ...cache.tasks.filter(isInScope).map(record => ({ record, item: summarizeTask(record) })),
    ...cache.reports
      .filter(isInScope)
      .map(record => ({ record, item: summarizeReport(record), details: record.parts })),
    ...cache.inspections.filter(isInScope).map(record => ({
      record,
      item: summarizeInspection(record, cache.templates.get(record.template_version_id)),
      details: record.results.map(result => result.note).join(' '),
    })),
    ...dayLogEntries.flatMap(record => {
      const site = cache.sites.get(record.site_id);
      const item = site && summarizeDayLogEntry(record, site.timezone);
      return item ? { record, item } : [];
    }),
  ];
}

/** The dates are site-local, so they cover different instants at each site. */
function createDateFilter(sites: HistoryCache['sites'], { startDate, endDate }: HistoryFilters) {
  const rangesBySiteId = new Map<string, { startMs: number; endMs: number }>();
  for (const { id, timezone } of sites.values()) {
    const getDayStartMs = (date: string) =>
      toMilliseconds(parseSiteDateTime(date, '00:00', timezone));
    rangesBySiteId.set(id, {
      startMs: startDate ? getDayStartMs(startDate) : -Infinity,
      endMs: endDate ? getDayStartMs(addDays(endDate, 1)) : Infinity,
    });
  }
  return (siteId: string, occurredAtMs: number) => {
    const range = rangesBySiteId.get(siteId);
    return range !== undefined && occurredAtMs >= range.startMs && occurredAtMs < range.endMs;
  };
}

function createCandidateScorer(turbines: HistoryCache['turbines'], searchText: string) {
  const scoreWords = createTextScorer(searchText);
  return ({ record, item, details }: Candidate) => {
    const turbine = turbines.get(item.turbine_id);
    const texts = [item.title, item.summary, details, item.reference_number, ...item.error_codes];
    const tagWords = turbine ? getSearchWords(turbine, [turbine.tag]) : [];
    return scoreWords([...getSearchWords(record, texts), ...tagWords]);
  };
}

/** Returns tasks and submitted records, newest first, or best match first with `searchText`. */
export function searchCachedHistory(cache: HistoryCache, filters: HistoryFilters): HistoryItem[] {
  const { type, errorCode, searchText } = filters;
  const isInDateRange = createDateFilter(cache.sites, filters);
  const scoreCandidate = searchText ? createCandidateScorer(cache.turbines, searchText) : () => 1;

  return listCandidates(cache, filters)
    .filter(({ item }) => !type || item.type === type)
    .filter(({ item }) => !errorCode || item.error_codes.includes(errorCode))
    .map(candidate => ({
      item: candidate.item,
      score: scoreCandidate(candidate),
      occurredAtMs: toMilliseconds(candidate.item.occurred_at),
    }))
    .filter(
      ({ item, score, occurredAtMs }) => score > 0 && isInDateRange(item.site_id, occurredAtMs),
    )
    .sort((first, second) => second.score - first.score || second.occurredAtMs - first.occurredAtMs)
    .map(({ item }) => item);
}

export interface ServerHistory {
  items: readonly HistoryItem[];
  hasNextPage: boolean;
  /** Ordered by relevance instead of time. */
  isRanked: boolean;
}

/**
 * Adds the cached items that the loaded pages lack, and prefers the cached version of an item,
 * which has the user's unsynced edits. An item that a later page will bring is left to that page.
 */
export function mergeHistory(
  server: ServerHistory,
  cachedItems: readonly HistoryItem[],
  unsyncedIds: ReadonlySet<string>,
): HistoryItem[] {
  const missingItemsById = new Map(cachedItems.map(item => [item.id, item]));
  const loadedItems = server.items.map(item => missingItemsById.get(item.id) ?? item);
  server.items.forEach(item => missingItemsById.delete(item.id));
  const missingItems = [...missingItemsById.values()];

  if (server.isRanked) {
    return [
      ...missingItems.filter(item => unsyncedIds.has(item.id)),
      ...loadedItems,
      ...missingItems.filter(item => !unsyncedIds.has(item.id) && !server.hasNextPage),
    ];
  }
  const lastItem = server.hasNextPage ? server.items[server.items.length - 1] : undefined;
  const oldestLoadedMs = lastItem ? toMilliseconds(lastItem.occurred_at) : -Infinity;
  return missingItems
    .filter(item => toMilliseconds(item.occurred_at) > oldestLoadedMs)
    .concat(loadedItems)
    .sort(
      (first, second) => toMilliseconds(second.occurred_at) - toMilliseconds(first.occurred_at),
    );
}
