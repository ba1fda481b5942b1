import Sparkles from 'lucide-react-native/icons/sparkles';
import { describeError } from '../../../api/errorMessages';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { OfflineState } from '../../../components/ui/OfflineState';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import type { ConversationState } from '../useConversation';
import { AnswerSkeleton } from './AnswerSkeleton';

interface Props {
  query: ConversationState['query'];
  /** Whether the conversation has nothing to show below. */
  isEmpty: boolean;
  turbineTag?: string;
}

/** The way to earlier messages, or the state of a conversation that has none. */
export function ConversationStart({ query, isEmpty, turbineTag }: Props) {
  const isOnline = useIsOnline();
  const showError = useErrorToast();

  if (!isEmpty) {
    return query.hasNextPage && isOnline ? (
      <Button
        compact
        variant="text"
        label="Show earlier questions"
        loading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage().unwrap().catch(showError)}
      />
    ) : null;
  }
  if (!isOnline) {
    return (
      <OfflineState message="History and the past fixes for your tasks are still on this phone." />
    );
  }
  if (query.isFetching && !query.data) {
    return <AnswerSkeleton />;
  }
  if (query.error) {
    return (
      <ErrorState
        title="Messages didn’t load"
        message={describeError(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <EmptyState
      icon={Sparkles}
      title={`Ask about ${turbineTag ?? 'your turbines'}`}
      message="Find what keeps failing, what fixed it and when work was last done, from your team’s own records."
    />
  );
}
