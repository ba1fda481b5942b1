import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from './EmptyState';
import { useGoBackAction } from './useGoBackAction';

interface Props {
  message?: string;
}

export function AccessDeniedState({
  message = 'Only supervisors can open this. Ask yours if you need it.',
}: Props) {
  const goBackAction = useGoBackAction();
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title="No access"
      message={message}
      action={goBackAction}
    />
  );
}
