import PencilLine from 'lucide-react-native/icons/pencil-line';
import { Fragment } from 'react';

import { InitialLoadState } from '../../components/InitialLoadState';
import { SyncBadge } from '../../components/SyncBadge';
import { AddButton } from '../../components/ui/AddButton';
import { BarHeader } from '../../components/ui/BarHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { toMilliseconds } from '../../domain/siteTime';
import { useCurrentRecords } from '../../hooks/useRecords';
import { useRefresh } from '../../hooks/useRefresh';
import { useCurrentUser } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUnfinishedReports } from '../../hooks/useUnfinishedReports';
import type { ScreenProps } from '../../navigation/routes';
import { DraftRecordRow, getDraftAuthorId } from './components/DraftRecordRow';
import { UnfinishedReportRow } from './components/UnfinishedReportRow';

export function DraftsScreen({ navigation }: ScreenProps<'Drafts'>) {
  const user = useCurrentUser();
  const { refresh } = useRefresh();
  const { isInitialLoad } = useSyncStatus();
  const unfinishedReports = useUnfinishedReports();
  const reports = useCurrentRecords('report');
  const inspections = useCurrentRecords('inspection');

  const drafts = [...reports.filter(report => report.author_id !== user.id), ...inspections]
    .filter(record => record.status === 'draft')
    .sort((first, second) => toMilliseconds(second.updated_at) - toMilliseconds(first.updated_at));
  const sections = [
    { title: 'Inspections', records: drafts.filter(draft => getDraftAuthorId(draft) === user.id) },
    {
      title: 'Your team’s drafts',
      records: drafts.filter(draft => getDraftAuthorId(draft) !== user.id),
    },
  ].filter(section => section.records.length > 0);

  const isEmpty = unfinishedReports.length + drafts.length === 0;
  const newReportAction = { label: 'New report', onPress: () => navigation.push('ReportEditor') };

  return (
    <ScrollPage
      header={
        <BarHeader title="Drafts">
          <SyncBadge />
        </BarHeader>
      }
      addButton={!isEmpty && <AddButton {...newReportAction} />}
      onRefresh={refresh}
    >
      {isEmpty && isInitialLoad && <InitialLoadState subject="Drafts" />}
      {isEmpty && !isInitialLoad && (
        <EmptyState
          icon={PencilLine}
          title="No drafts"
          message="Reports and inspections you leave unfinished wait here."
          action={newReportAction}
        />
      )}
      {unfinishedReports.length > 0 && (
        <SectionHeading title="Reports" count={unfinishedReports.length} />
      )}
      {unfinishedReports.map(report => (
        <UnfinishedReportRow key={report.reportId} report={report} />
      ))}
      {sections.map(({ title, records }) => (
        <Fragment key={title}>
          <SectionHeading title={title} count={records.length} />
          {records.map(draft => (
            <DraftRecordRow key={draft.id} draft={draft} />
          ))}
        </Fragment>
      ))}
    </ScrollPage>
  );
}
