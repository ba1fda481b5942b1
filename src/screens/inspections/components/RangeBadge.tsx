import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReadingLimits } from '../../../api/generated';
import { Badge } from '../../../components/ui/Badge';
import { describeReadingRange, formatLimits, isOutOfRange } from '../../../domain/readings';

interface Props {
  /** Absent until a valid reading is typed. */
  value?: number;
  limits: ReadingLimits;
}

/** Shows a reading's limits and whether `value` is within them. */
export function RangeBadge({ value, limits }: Props) {
  const limitsText = formatLimits(limits);
  if (!limitsText) {
    return null;
  }
  if (value === undefined) {
    return <Badge icon={Gauge} label={`Expect ${limitsText}`} />;
  }
  const label = describeReadingRange(value, limits);
  return isOutOfRange(value, limits) ? (
    <Badge icon={TriangleAlert} tone="danger" label={label} />
  ) : (
    <Badge icon={Check} tone="success" label={label} />
  );
}
