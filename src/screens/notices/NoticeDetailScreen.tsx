import { NoticeCard } from '../../components/notices/NoticeCard';
import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { RecordSyncNotice } from '../../components/RecordSyncNotice';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { BarHeader } from '../../components/ui/BarHeader';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useRecord } from '../../hooks/useRecord';
import { useSite } from '../../hooks/useReferenceData';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { AcknowledgementList } from './components/AcknowledgementList';
import { ClearanceBar } from './components/ClearanceBar';
import { ClearanceSummary } from './components/ClearanceSummary';

export function NoticeDetailScreen({ route }: ScreenProps<'NoticeDetail'>) {
  const isSupervisor = useCurrentUser().role === 'supervisor';
  const { refresh } = useRefresh();
  const lookup = useRecord('notice', route.params.noticeId);
  const notice = lookup.record;
  const site = useSite(notice?.site_id);

  if (!notice) {
    return <RecordPlaceholderPage subject="Notice" result={lookup} />;
  }
  return (
    <ScrollPage
      header={<BarHeader title="Site notice" subtitle={site?.name} />}
      footer={isSupervisor && !notice.cleared_at && <ClearanceBar notice={notice} />}
      onRefresh={refresh}
    >
      {notice.syncState ? <RecordSyncNotice recordId={notice.id} /> : <StaleDataBanner />}
      {site && <ClearanceSummary notice={notice} site={site} />}
      <NoticeCard notice={notice} />
      {isSupervisor && <AcknowledgementList notice={notice} />}
    </ScrollPage>
  );
}
