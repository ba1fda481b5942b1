import { CURSOR_PAGING } from './cursorPaging';
import { api, type HistoryItemList, type SearchHistoryApiArg } from './generated';

const PAGE_SIZE = 50;

/** The generator has no infinite queries, so this one repeats the request of `searchHistory`. */
const historyPagesApi = api.injectEndpoints({
  endpoints: build => ({
    historyPages: build.infiniteQuery<HistoryItemList, SearchHistoryApiArg, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/history',
        params: {
          site_id: queryArg.siteId,
          turbine_id: queryArg.turbineId,
          error_code: queryArg.errorCode,
          type: queryArg.type,
          start_date: queryArg.startDate,
          end_date: queryArg.endDate,
          search_text: queryArg.searchText,
          task_id: queryArg.taskId,
          include_day_logs: queryArg.includeDayLogs,
          awaiting_review: queryArg.awaitingReview,
          limit: queryArg.limit ?? PAGE_SIZE,
          cursor: pageParam ?? undefined,
        },
      }),
      providesTags: ['history'],
      // Reusing an entry would refetch all of its pages, one after another.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useHistoryPagesInfiniteQuery } = historyPagesApi;
