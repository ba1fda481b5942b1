import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { AccessDeniedState } from '../../components/ui/AccessDeniedState';
import { BarHeader } from '../../components/ui/BarHeader';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { ReportForm } from './components/ReportForm';
import { useReportSource } from './useReportSource';

export function ReportEditorScreen({ route }: ScreenProps<'ReportEditor'>) {
  const user = useCurrentUser();
  const { source, lookup } = useReportSource(route.params);

  if (!source) {
    return <RecordPlaceholderPage subject="Report" result={lookup} />;
  }
  if (source.report && source.report.author_id !== user.id) {
    return (
      <ScrollPage header={<BarHeader title="Report" subtitle={source.report.reference_number} />}>
        <AccessDeniedState message="Only the person who wrote this report can change it." />
      </ScrollPage>
    );
  }
  return <ReportForm source={source} />;
}
