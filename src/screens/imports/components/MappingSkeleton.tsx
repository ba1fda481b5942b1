import { Fragment } from 'react';

import { Card } from '../../../components/ui/Card';
import { Skeleton } from '../../../components/ui/Skeleton';
import { SkeletonBlock } from '../../../components/ui/SkeletonBlock';
import { sizes } from '../../../theme/metrics';
import type { ImportField } from '../importers';

interface Props {
  fields: ImportField[];
}

export function MappingSkeleton({ fields }: Props) {
  return (
    <Skeleton>
      <Card>
        {fields.map(field => (
          <Fragment key={field.name}>
            <SkeletonBlock width="35%" />
            <SkeletonBlock width="100%" height={sizes.touchTarget} />
          </Fragment>
        ))}
      </Card>
    </Skeleton>
  );
}
