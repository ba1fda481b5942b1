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
import { isAwaitingReview } from './review';
import { addDays, parseSiteDateTime, toMilliseconds } from './siteTime';
import { createTextScorer, splitSearchWords } from './textSearch';

export type HistoryFilters = Omit<SearchHistoryApiArg, 'taskId' | 'limit' | 'cursor'>;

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
  item: HistoryItem;
  occurredAtMs: number;
  /** Searchable text that `item` omits. */
  details?: string;
}

/** Records are immutable and the cache can hold 20,000, so each is summarized and split once. */
const candidatesByRecord = new WeakMap<object, Candidate>();
const searchWordsBySource = new WeakMap<object, string[]>();

function getOrCompute<Value>(
  cache: WeakMap<object, Value>,
  key: object,
  compute: () => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    value = compute();
    cache.set(key, value);
  }
  return value;
}

function createCandidate(item: HistoryItem, details?: string): Candidate {
  return { item, details, occurredAtMs: toMilliseconds(item.occurred_at) };
}

function getInspectionCandidate(
  inspection: Unconfirmed<Inspection>,
  templates: HistoryCache['templates'],
) {
  const template = templates.get(inspection.template_version_id);
  const compute = () =>
    createCandidate(
      summarizeInspection(inspection, template),
      inspection.results.map(result => result.note).join(' '),
    );
  // The template, which supplies the title, can arrive after the inspection.
  return template ? getOrCompute(candidatesByRecord, inspection, compute) : compute();
}

function listCandidates(cache: HistoryCache, filters: HistoryFilters): Candidate[] {
  const isInScope = (record: { site_id: string; turbine_id?: string; status?: string }) =>
    record.status !== 'draft' &&
    (!filters.awaitingReview || isAwaitingReview(record)) &&
    (!filters.siteId || record.site_id === filters.siteId) &&
    (!filters.turbineId || record.turbine_id === filters.turbineId);
  const dayLogEntries = filters.includeDayLogs ? cache.dayLogEntries.filter(isInScope) : [];

  return [
    ...cache.tasks
      .filter(isInScope)
      .map(task =>
        getOrCompute(candidatesByRecord, task, () => createCandidate(summarizeTask(task))),
      ),
    ...cache.reports
      .filter(isInScope)
      .map(report =>
        getOrCompute(candidatesByRecord, report, () =>
          createCandidate(summarizeReport(report), report.parts),
        ),
      ),
    ...cache.inspections
      .filter(isInScope)
      .map(inspection => getInspectionCandidate(inspection, cache.templates)),
    ...dayLogEntries.flatMap(entry => {
      const site = cache.sites.get(entry.site_id);
      const item = site && summarizeDayLogEntry(entry, site.timezone);
      return item ? createCandidate(item) : [];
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
  return ({ item, details }: Candidate) => {
    const turbine = turbines.get(item.turbine_id);
    const tagWords = turbine
      ? getOrCompute(searchWordsBySource, turbine, () => splitSearchWords(turbine.tag))
      : [];
    const itemWords = getOrCompute(searchWordsBySource, item, () =>
      splitSearchWords(
        [item.title, item.summary, details, item.reference_number, ...item.error_codes].join(' '),
      ),
    );
    return scoreWords(itemWords.concat(tagWords));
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
    .filter(({ item, occurredAtMs }) => isInDateRange(item.site_id, occurredAtMs))
    .map(candidate => ({ candidate, score: scoreCandidate(candidate) }))
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score || second.candidate.occurredAtMs - first.candidate.occurredAtMs,
    )
    .map(({ candidate }) => candidate.item);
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
