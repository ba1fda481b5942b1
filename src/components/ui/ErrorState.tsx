import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message?: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = 'That didn’t load',
  message = 'The server didn’t answer. Try again in a moment.',
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
