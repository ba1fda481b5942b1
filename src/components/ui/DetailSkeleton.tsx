import { spacing } from '../../theme/metrics';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

const HEADING_WIDTHS = ['70%', '35%', '45%'] as const;

/** The loading state of a detail screen or a form. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      {HEADING_WIDTHS.map(width => (
        <Card key={width}>
          <SkeletonBlock width={width} height={spacing.xxl} />
          <SkeletonBlock />
          <SkeletonBlock width="85%" />
          <SkeletonBlock width="55%" />
        </Card>
      ))}
    </Skeleton>
  );
}
