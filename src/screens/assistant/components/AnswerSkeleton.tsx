import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Skeleton } from '../../../components/ui/Skeleton';
import { SkeletonBlock } from '../../../components/ui/SkeletonBlock';
import { sizes } from '../../../theme/metrics';

interface Props {
  /** Says what is being waited for. */
  caption?: string;
}

export function AnswerSkeleton({ caption }: Props) {
  return (
    <Card>
      {caption ? <AppText variant="secondary">{caption}</AppText> : null}
      <Skeleton>
        <SkeletonBlock width="70%" />
        <SkeletonBlock />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={sizes.touchTarget} />
      </Skeleton>
    </Card>
  );
}
