import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';

import { SyncFailureBanner } from '../../../components/SyncFailureBanner';
import { Banner } from '../../../components/ui/Banner';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnfinishedReports } from '../../../hooks/useUnfinishedReports';
import type { ReportSource } from '../useReportSource';
import { RequestedChangesBanner } from './RequestedChangesBanner';

interface Props {
  source: ReportSource;
}

/** What the author should know before writing. */
export function ReportEditorNotices({ source }: Props) {
  const { mode, reportId, taskId, report, autosave } = source;
  const navigation = useAppNavigation();
  const unfinishedReports = useUnfinishedReports();
  const otherDraftCount = unfinishedReports.filter(other => other.reportId !== reportId).length;
  const isBlankReport = mode === 'new' && !taskId && !autosave;
  const isInputStale = report && autosave && (autosave.baseRevision ?? 0) < report.revision;

  return (
    <>
      <SyncFailureBanner recordId={reportId} />
      <RequestedChangesBanner review={report?.review} />
      {isInputStale && (
        <Banner
          tone="warning"
          title="This report changed after you started"
          message={`Your text is kept below. Saving it replaces revision ${report.revision}, which stays viewable.`}
          action={{
            label: `View revision ${report.revision}`,
            onPress: () =>
              navigation.navigate('ReportRevision', { reportId, revision: report.revision }),
          }}
        />
      )}
      {report && mode === 'amendment' && !isInputStale && (
        <Banner
          icon={History}
          title={autosave && 'Your unsaved changes are restored'}
          message={`Saving makes revision ${report.revision + 1}. Revision ${report.revision} stays viewable.`}
        />
      )}
      {isBlankReport && otherDraftCount > 0 && (
        <CardRow
          leading={<IconTile icon={PencilLine} tone="warning" />}
          title={
            otherDraftCount === 1
              ? 'Continue your draft'
              : `Continue one of ${otherDraftCount} drafts`
          }
          onPress={() => navigation.popTo('Drafts')}
        />
      )}
    </>
  );
}
