import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from './EmptyState';

interface Props {
  message?: string;
  /** Resets the search and filters. */
  onClear?: () => void;
}

export function NoMatchesState({
  message = 'Try a different search or fewer filters.',
  onClear,
}: Props) {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message={message}
      action={onClear && { label: 'Clear filters', onPress: onClear }}
    />
  );
}
