import { Badge } from '../../../components/ui/Badge';
import { itemResultAppearances } from '../../../theme/appearances';

interface Props {
  /** Nothing is rendered for zero. */
  count: number;
}

export function FailedCountBadge({ count }: Props) {
  return count > 0 && <Badge {...itemResultAppearances.fail} label={`${count} failed`} />;
}
