/** The `infiniteQueryOptions` of every list that is paged by `next_cursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { next_cursor: string | null }) => lastPage.next_cursor,
};
