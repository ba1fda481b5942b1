import { SyncStateIndicator } from '../../../components/SyncStateIndicator';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useTaskRecords } from '../../../hooks/useRecords';
import { useReferenceLookup } from '../../../hooks/useReferenceData';
import type { LocalTask } from '../../../redux/records/types';
import { historyTypeAppearances, submissionStatusAppearances } from '../../../theme/appearances';

interface Props {
  task: LocalTask;
}

/** The reports and inspections of a task. Renders nothing without any. */
export function LinkedRecordList({ task }: Props) {
  const navigation = useAppNavigation();
  const { reports, inspections } = useTaskRecords(task.id);
  const { people, templates } = useReferenceLookup();

  const rows = [
    ...reports.map(record => ({
      record,
      appearance: historyTypeAppearances.report,
      title: record.solution || record.problem,
      author: people.get(record.author_id),
      onPress: () => navigation.navigate('ReportDetail', { reportId: record.id }),
    })),
    ...inspections.map(record => ({
      record,
      appearance: historyTypeAppearances.inspection,
      title: templates.get(record.template_version_id)?.name,
      author: people.get(record.inspector_id),
      onPress: () => navigation.navigate('InspectionDetail', { inspectionId: record.id }),
    })),
  ];
  if (rows.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title="Reports and inspections" count={rows.length} />
      {rows.map(({ record, appearance, title, author, onPress }) => (
        <CardRow
          key={record.id}
          leading={<IconTile icon={appearance.icon} tone={appearance.tone} />}
          title={title || appearance.label}
          onPress={onPress}
        >
          {record.status === 'draft' && <Badge {...submissionStatusAppearances.draft} />}
          <AppText variant="secondary">
            {[record.reference_number ?? appearance.label, author?.display_name]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <SyncStateIndicator syncState={record.syncState} />
        </CardRow>
      ))}
    </>
  );
}
