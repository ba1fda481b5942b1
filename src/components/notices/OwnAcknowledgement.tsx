import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import {
  findAcknowledgement,
  isAcknowledgementDue,
  listTasksInProgress,
} from '../../domain/notices';
import { formatEventTime } from '../../domain/siteTime';
import { useNow } from '../../hooks/useClock';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useSiteTimezone } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import { useIsServerReachable } from '../../hooks/useSyncStatus';
import type { LocalNotice } from '../../redux/records/types';
import { useErrorToast } from '../sync/useErrorToast';
import { Button } from '../ui/Button';
import { NoticeStatusLine } from './NoticeStatusLine';

interface Props {
  /** An uncleared notice. */
  notice: LocalNotice;
}

/** The user's button to acknowledge `notice`, and afterwards the state of that acknowledgement. */
export function OwnAcknowledgement({ notice }: Props) {
  const user = useCurrentUser();
  const nowMs = useNow();
  const timezone = useSiteTimezone(notice.site_id);
  const tasks = useCurrentRecords('task');
  const isServerReachable = useIsServerReachable();
  const showError = useErrorToast();
  const { acknowledgeNotice, acknowledgeHold } = useFieldCommands();
  const acknowledgement = findAcknowledgement(notice, user.id);

  if (acknowledgement) {
    const isDelayed = notice.syncState === 'failed' || (notice.syncState && !isServerReachable);
    return isDelayed ? (
      <NoticeStatusLine
        icon={CloudOff}
        color="text"
        text="Acknowledged on this phone. Your supervisor can’t see it yet."
      />
    ) : (
      <NoticeStatusLine
        icon={Check}
        color="text"
        text={`You acknowledged · ${formatEventTime(acknowledgement.at, timezone, nowMs)}`}
      />
    );
  }
  if (!isAcknowledgementDue(notice, user, tasks)) {
    return null;
  }
  if (notice.kind === 'update') {
    return (
      <Button
        compact
        variant="secondary"
        icon={Check}
        label="Got it"
        onPress={() => acknowledgeNotice(notice.id).catch(showError)}
      />
    );
  }
  const isWorking = listTasksInProgress(tasks, user.id, notice.site_id).length > 0;
  return (
    <Button
      variant="danger"
      label={isWorking ? 'Acknowledge and pause' : 'Acknowledge'}
      onPress={() => acknowledgeHold(notice.id).catch(showError)}
    />
  );
}
