import { CURSOR_PAGING } from './cursorPaging';
import { api, type ServicePlanList } from './generated';

const PAGE_SIZE = 200;

/** The generator has no infinite queries, so this one repeats the request of `listServicePlans`. */
const servicePlanPagesApi = api.injectEndpoints({
  endpoints: build => ({
    servicePlanPages: build.infiniteQuery<ServicePlanList, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/service-plans',
        params: { limit: PAGE_SIZE, cursor: pageParam ?? undefined },
      }),
      providesTags: ['planning'],
    }),
  }),
});

export const { useServicePlanPagesInfiniteQuery } = servicePlanPagesApi;
