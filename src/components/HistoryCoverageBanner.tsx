import CloudOff from 'lucide-react-native/icons/cloud-off';

import { describeError } from '../api/errorMessages';
import { formatShortDate } from '../domain/siteTime';
import { useCacheStartDate } from '../hooks/useCacheStartDate';
import type { HistoryResult } from '../hooks/useHistory';
import { Banner } from './ui/Banner';

interface Props {
  history: HistoryResult;
}

/** Says how far back a history list reaches when the server has not contributed to it. */
export function HistoryCoverageBanner({ history }: Props) {
  const coverage = `Showing what this phone has, back to ${formatShortDate(useCacheStartDate())}.`;

  if (history.status === 'offline' && history.isCacheOnly) {
    return <Banner tone="warning" icon={CloudOff} message={`Offline. ${coverage}`} />;
  }
  if (history.status === 'error' && history.isCacheOnly) {
    return (
      <Banner
        tone="warning"
        message={`${describeError(history.error)} ${coverage}`}
        action={{ label: 'Try again', onPress: history.retry }}
      />
    );
  }
  return null;
}
