import CloudOff from 'lucide-react-native/icons/cloud-off';
import { EmptyState } from './EmptyState';

interface Props {
  message?: string;
  onRetry?: () => unknown;
}

export function OfflineState({
  message = 'This needs a connection. Try again when you have signal.',
  onRetry,
}: Props) {
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="You’re offline"
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
