import { compareNotices, isAcknowledgementDue, isActiveHold } from '../../domain/notices';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useSites } from '../../hooks/useReferenceData';
import { useCurrentUser } from '../../hooks/useSession';
import type { LocalNotice } from '../../redux/records/types';
import { AllClearCard } from './AllClearCard';
import { NoticeCard } from './NoticeCard';

/**
 * The cards at the top of Today and Dispatch, for all of the user's sites: active holds,
 * all-clears, and the updates that a technician has yet to acknowledge.
 */
export function PinnedNotices() {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const sites = useSites();
  const tasks = useCurrentRecords('task');
  const notices = useCurrentRecords('notice')
    .filter(notice => !notice.cleared_at)
    .sort(compareNotices);
  const unreadUpdates = notices.filter(
    notice => notice.kind === 'update' && isAcknowledgementDue(notice, user, tasks),
  );

  const renderCard = (notice: LocalNotice) => (
    <NoticeCard
      key={notice.id}
      notice={notice}
      onOpen={() => navigation.navigate('NoticeDetail', { noticeId: notice.id })}
    />
  );

  return (
    <>
      {notices.filter(isActiveHold).map(renderCard)}
      {sites.map(site => (
        <AllClearCard key={site.id} site={site} />
      ))}
      {unreadUpdates.map(renderCard)}
    </>
  );
}
