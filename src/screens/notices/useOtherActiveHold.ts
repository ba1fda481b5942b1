import { isActiveHold } from '../../domain/notices';
import { useCurrentRecords } from '../../hooks/useRecords';
import type { LocalNotice } from '../../redux/records/types';

/** Returns a hold other than `notice` that is active at the same site. */
export function useOtherActiveHold(notice: LocalNotice): LocalNotice | undefined {
  return useCurrentRecords('notice').find(
    other => other.id !== notice.id && other.site_id === notice.site_id && isActiveHold(other),
  );
}
