import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from './EmptyState';

interface Props {
  message?: string;
}

export function AccessDeniedState({
  message = 'Only supervisors can open this. Ask yours if you need it.',
}: Props) {
  return <EmptyState icon={Lock} tone="neutral" title="No access" message={message} />;
}
