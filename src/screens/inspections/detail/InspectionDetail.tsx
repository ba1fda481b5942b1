import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { SharePdfButton } from '../../../components/exports/SharePdfButton';
import { InspectionReviewBar } from '../../../components/review/InspectionReviewBar';
import { ActionBar } from '../../../components/ui/ActionBar';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { ListPage } from '../../../components/ui/ListPage';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { canReview } from '../../../domain/review';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentUser } from '../../../hooks/useSession';
import type { InspectionProps } from '../components/InspectionLoader';
import { useCanEditInspection } from '../useCanEditInspection';
import { listDetailRows, type DetailRow } from './detailRows';
import { FollowUps } from './FollowUps';
import { InspectionFacts } from './InspectionFacts';
import { InspectionSummary } from './InspectionSummary';
import { ResultCard } from './ResultCard';
import { useCompleteTaskAction } from './useCompleteTaskAction';
import { useFollowUpTasks } from './useFollowUpTasks';

/** The read-only view of an inspection. */
export function InspectionDetail({ inspection, template }: InspectionProps) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const canEdit = useCanEditInspection(inspection);
  const completeTaskAction = useCompleteTaskAction(inspection);
  const followUpTasks = useFollowUpTasks(inspection);
  const rows = useMemo(
    () => listDetailRows(template.sections, inspection.results),
    [template, inspection.results],
  );

  function renderRow({ item: row }: { item: DetailRow }) {
    if (row.kind === 'facts') {
      return <InspectionFacts inspection={inspection} />;
    }
    if (row.kind === 'heading') {
      return <SectionHeading title={row.title} count={row.count} />;
    }
    return (
      <ResultCard inspection={inspection} row={row}>
        {row.kind === 'failure' && inspection.status === 'submitted' && (
          <FollowUps
            inspection={inspection}
            itemKey={row.item.key}
            tasks={followUpTasks.filter(task => task.source_item_key === row.item.key)}
          />
        )}
      </ResultCard>
    );
  }

  function renderFooter() {
    if (completeTaskAction) {
      return (
        <ActionBar>
          <Button {...completeTaskAction} icon={Check} />
        </ActionBar>
      );
    }
    if (canReview(inspection, user) && !inspection.review) {
      return <InspectionReviewBar inspection={inspection} />;
    }
    return (
      canEdit && (
        <ActionBar>
          <Button
            label="Continue checklist"
            onPress={() => navigation.replace('InspectionRun', { inspectionId: inspection.id })}
          />
        </ActionBar>
      )
    );
  }

  return (
    <ListPage
      header={
        <BarHeader title="Inspection" subtitle={inspection.reference_number}>
          <SharePdfButton type="inspection" record={inspection} />
        </BarHeader>
      }
      footer={renderFooter()}
      data={rows}
      keyExtractor={(row, index) =>
        'item' in row ? `item:${row.item.key}` : `${row.kind}:${index}`
      }
      getItemType={row => row.kind}
      ListHeaderComponent={<InspectionSummary inspection={inspection} template={template} />}
      renderItem={renderRow}
    />
  );
}
