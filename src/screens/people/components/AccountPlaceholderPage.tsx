import { RequestErrorState } from '../../../components/RequestErrorState';
import { BarHeader } from '../../../components/ui/BarHeader';
import { DetailSkeleton } from '../../../components/ui/DetailSkeleton';
import { ScrollPage } from '../../../components/ui/ScrollPage';

interface Props {
  /** Absent while the account is loading. */
  error: unknown;
  onRetry: () => unknown;
}

export function AccountPlaceholderPage({ error, onRetry }: Props) {
  return (
    <ScrollPage header={<BarHeader title="Account" />}>
      {error ? (
        <RequestErrorState
          subject="Account"
          error={error}
          offlineMessage="Accounts aren’t stored on your phone. This opens when you have signal."
          onRetry={onRetry}
        />
      ) : (
        <DetailSkeleton />
      )}
    </ScrollPage>
  );
}
