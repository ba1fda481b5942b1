import History from 'lucide-react-native/icons/history';

import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { Banner } from '../../components/ui/Banner';
import { BarHeader } from '../../components/ui/BarHeader';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { listRevisions } from '../../domain/reportRevisions';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { ReportContentView } from './components/ReportContentView';
import { RevisionChanges } from './components/RevisionChanges';

/** One revision of a report, and how it differs from the one before. */
export function ReportRevisionScreen({ route }: ScreenProps<'ReportRevision'>) {
  const { reportId, revision } = route.params;
  const lookup = useRecord('report', reportId);
  const report = lookup.record;

  if (!report) {
    return <RecordPlaceholderPage subject="Report" result={lookup} />;
  }

  const [selected, previous] = listRevisions(report).filter(entry => entry.revision <= revision);
  if (selected?.revision !== revision) {
    return <RecordPlaceholderPage subject="Revision" result={{ ...lookup, status: 'not_found' }} />;
  }

  return (
    <ScrollPage
      header={<BarHeader title={`Revision ${revision}`} subtitle={report.reference_number} />}
    >
      {revision < report.revision && (
        <Banner
          tone="warning"
          icon={History}
          message={`An earlier version. The current one is revision ${report.revision}.`}
        />
      )}
      {previous && (
        <>
          <SectionHeading title={`Changes since revision ${previous.revision}`} />
          <RevisionChanges
            previous={previous.content}
            current={selected.content}
            siteId={report.site_id}
          />
          <SectionHeading title="Full report" />
        </>
      )}
      <ReportContentView
        content={selected.content}
        siteId={report.site_id}
        authorId={report.author_id}
      />
    </ScrollPage>
  );
}
