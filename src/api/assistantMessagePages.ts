import { CURSOR_PAGING } from './cursorPaging';
import { api, type AssistantMessageList, type ListAssistantMessagesApiArg } from './generated';

/** Even, so that a page never separates an answer from its question. */
const PAGE_SIZE = 20;

const assistantMessagePagesApi = api.injectEndpoints({
  endpoints: build => ({
    assistantMessagePages: build.infiniteQuery<
      AssistantMessageList,
      Pick<ListAssistantMessagesApiArg, 'turbineId'>,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/assistant/messages',
        params: {
          turbine_id: queryArg.turbineId,
          limit: PAGE_SIZE,
          cursor: pageParam ?? undefined,
        },
      }),
      // Each question reloads the conversation, which also shows an answer whose response was lost.
      providesTags: ['assistant'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useAssistantMessagePagesInfiniteQuery } = assistantMessagePagesApi;
