import Hourglass from 'lucide-react-native/icons/hourglass';
import { getProblem, type ApiError } from '../../../api/apiError';
import { describeError } from '../../../api/errorMessages';
import type { Timezone } from '../../../api/generated';
import { Banner } from '../../../components/ui/Banner';
import { describeTimezone, getSiteTime, MINUTE_MS, toMilliseconds } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';

interface Props {
  error: ApiError;
  /** For the time at which the hourly limit lifts. */
  timezone: Timezone;
  onRetry: () => void;
}

/** Stands in for the answer under a question that failed. */
export function AnswerFailure({ error, timezone, onRetry }: Props) {
  const nowMs = useNow();
  const problem = getProblem(error);
  const retryAction = { label: 'Try again', onPress: onRetry };

  if (!problem?.retry_at) {
    const message =
      problem?.code === 'assistant_unavailable'
        ? 'The assistant is busy or unavailable.'
        : describeError(error);
    return <Banner tone="danger" title="No answer yet" message={message} action={retryAction} />;
  }

  // Rounded up, so that the limit has lifted at the minute that is shown.
  const retryAtMs = Math.ceil(toMilliseconds(problem.retry_at) / MINUTE_MS) * MINUTE_MS;
  const retryTime = [getSiteTime(retryAtMs, timezone), describeTimezone(timezone, retryAtMs)]
    .filter(Boolean)
    .join(' ');
  const hasLifted = nowMs >= retryAtMs;
  return (
    <Banner
      tone="warning"
      icon={Hourglass}
      title="Limit of 30 questions an hour reached"
      message={`You can ask again ${hasLifted ? 'now' : `at ${retryTime}`}.`}
      action={hasLifted ? retryAction : undefined}
    />
  );
}
