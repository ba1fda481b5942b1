import { useMemo } from 'react';
import { api, type ChecklistTemplate, type ChecklistTemplateList } from '../../api/generated';
import { useTemplates } from '../../hooks/useReferenceData';

const PAGE_SIZE = 200;

const { useListAllTemplatesQuery } = api.injectEndpoints({
  endpoints: build => ({
    // A template's newest version can be on any page, so the screens need all of them.
    listAllTemplates: build.query<ChecklistTemplate[], void>({
      providesTags: ['templates'],
      queryFn: async (_argument, _api, _options, sendRequest) => {
        const versions: ChecklistTemplate[] = [];
        let cursor: string | undefined;
        do {
          const { data, error } = await sendRequest({
            url: '/templates',
            params: { limit: PAGE_SIZE, cursor },
          });
          if (error) {
            return { error };
          }
          const page = data as ChecklistTemplateList;
          versions.push(...page.items);
          cursor = page.next_cursor ?? undefined;
        } while (cursor);
        return { data: versions };
      },
    }),
  }),
});

/**
 * Returns every template version, newest first. Only the server has drafts, so the cached
 * published versions are returned until it answers.
 */
export function useTemplateVersions() {
  const publishedVersions = useTemplates();
  const { data, error, isLoading, isFetching, refetch } = useListAllTemplatesQuery();
  const versions = useMemo(
    () => [...(data ?? publishedVersions)].sort((left, right) => right.version - left.version),
    [data, publishedVersions],
  );
  return { versions, error, isLoading, isFetching, refetch };
}
