import { describeError } from '../../../api/errorMessages';
import { BarHeader } from '../../../components/ui/BarHeader';
import { DetailSkeleton } from '../../../components/ui/DetailSkeleton';
import { ErrorState } from '../../../components/ui/ErrorState';
import { NotFoundState } from '../../../components/ui/NotFoundState';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useTemplateVersions } from '../useTemplateVersions';

/** Replaces a screen whose template is still loading, failed to load or does not exist. */
export function MissingTemplatePage() {
  const { error, isFetching, refetch } = useTemplateVersions();
  const failure = error ? (
    <ErrorState message={describeError(error)} onRetry={refetch} />
  ) : (
    <NotFoundState subject="Template" />
  );
  return (
    <ScrollPage header={<BarHeader title="Template" />}>
      {isFetching ? <DetailSkeleton /> : failure}
    </ScrollPage>
  );
}
