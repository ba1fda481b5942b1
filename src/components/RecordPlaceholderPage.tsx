import type { ReactNode } from 'react';

import { describeError } from '../api/errorMessages';
import type { RecordResult, RecordStatus } from '../hooks/useRecord';
import { BarHeader } from './ui/BarHeader';
import { DetailSkeleton } from './ui/DetailSkeleton';
import { ErrorState } from './ui/ErrorState';
import { NotFoundState } from './ui/NotFoundState';
import { OfflineState } from './ui/OfflineState';
import { ScrollPage } from './ui/ScrollPage';

interface Props {
  /** The kind of record, capitalised: "Report". */
  subject: string;
  result: RecordResult<unknown>;
}

/** The whole screen while `useRecord` has no record: loading, not found, offline or failed. */
export function RecordPlaceholderPage({ subject, result: { status, error, retry } }: Props) {
  const contents: Record<RecordStatus, ReactNode> = {
    ready: <DetailSkeleton />,
    loading: <DetailSkeleton />,
    not_found: <NotFoundState subject={subject} />,
    offline: (
      <OfflineState message="This isn’t stored on your phone. It opens when you have signal." />
    ),
    error: <ErrorState message={describeError(error)} onRetry={retry} />,
  };

  return <ScrollPage header={<BarHeader title={subject} />}>{contents[status]}</ScrollPage>;
}
