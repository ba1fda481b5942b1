import PencilLine from 'lucide-react-native/icons/pencil-line';

import { AttachmentGallery } from '../../components/attachments/AttachmentGallery';
import { SharePdfButton } from '../../components/exports/SharePdfButton';
import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { RecordSyncNotice } from '../../components/RecordSyncNotice';
import { ReportReviewBar } from '../../components/review/ReportReviewBar';
import { ReviewedBanner } from '../../components/review/ReviewedBanner';
import { ActionBar } from '../../components/ui/ActionBar';
import { BarHeader } from '../../components/ui/BarHeader';
import { Button } from '../../components/ui/Button';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { MAX_REPORT_REVISION } from '../../domain/reportValidation';
import { canReview } from '../../domain/review';
import { useRecord } from '../../hooks/useRecord';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { LinkedTaskRow } from './components/LinkedTaskRow';
import { ReportBadges } from './components/ReportBadges';
import { ReportContentView } from './components/ReportContentView';
import { RequestedChangesBanner } from './components/RequestedChangesBanner';
import { RevisionList } from './components/RevisionList';
import { EDITOR_LABELS } from './editorLabels';
import { getAttachmentOwner } from './getAttachmentOwner';
import { getEditorMode } from './useReportSource';

export function ReportDetailScreen({ route, navigation }: ScreenProps<'ReportDetail'>) {
  const { reportId } = route.params;
  const user = useCurrentUser();
  const { refresh } = useRefresh();
  const lookup = useRecord('report', reportId);
  const report = lookup.record;

  if (!report) {
    return <RecordPlaceholderPage subject="Report" result={lookup} />;
  }

  const mode = getEditorMode(report);
  const isEditable =
    report.author_id === user.id && (mode !== 'amendment' || report.revision < MAX_REPORT_REVISION);

  function openEditor() {
    // The editor can delete a draft, which would leave this screen without its record.
    if (mode === 'draft') {
      navigation.replace('ReportEditor', { reportId });
    } else {
      navigation.push('ReportEditor', { reportId });
    }
  }

  const renderFooter = () => {
    if (canReview(report, user)) {
      return <ReportReviewBar report={report} onAmend={isEditable ? openEditor : undefined} />;
    }
    return (
      isEditable && (
        <ActionBar>
          <Button icon={PencilLine} label={EDITOR_LABELS[mode].title} onPress={openEditor} />
        </ActionBar>
      )
    );
  };

  return (
    <ScrollPage
      header={
        <BarHeader title="Report" subtitle={report.reference_number ?? 'Not sent yet'}>
          <SharePdfButton type="report" record={report} />
        </BarHeader>
      }
      footer={renderFooter()}
      onRefresh={refresh}
    >
      <RecordSyncNotice recordId={reportId} />
      <ReportBadges report={report} />
      <ReviewedBanner record={report} />
      <RequestedChangesBanner review={report.review} />
      <ReportContentView content={report} siteId={report.site_id} authorId={report.author_id} />
      <AttachmentGallery title="Attachments" owner={getAttachmentOwner(reportId)} />
      {report.task_id && <LinkedTaskRow taskId={report.task_id} />}
      {report.status === 'submitted' && <RevisionList report={report} />}
    </ScrollPage>
  );
}
