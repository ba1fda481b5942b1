import { CURSOR_PAGING } from './cursorPaging';
import { api, type AccountEventList, type AccountList } from './generated';

const ACCOUNT_PAGE_SIZE = 200;
const EVENT_PAGE_SIZE = 10;

/** The generator has no infinite queries, so these repeat `listAccounts` and `listAccountEvents`. */
const accountPagesApi = api.injectEndpoints({
  endpoints: build => ({
    accountPages: build.infiniteQuery<AccountList, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/users',
        params: { limit: ACCOUNT_PAGE_SIZE, cursor: pageParam ?? undefined },
      }),
      providesTags: ['users'],
    }),
    accountEventPages: build.infiniteQuery<AccountEventList, string, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/users/${userId}/events`,
        params: { limit: EVENT_PAGE_SIZE, cursor: pageParam ?? undefined },
      }),
      providesTags: ['users'],
    }),
  }),
});

export const { useAccountPagesInfiniteQuery, useAccountEventPagesInfiniteQuery } = accountPagesApi;
