import PencilLine from 'lucide-react-native/icons/pencil-line';

import { useDeleteServicePlanMutation, type ServicePlan } from '../../../api/generated';
import { DeleteButton } from '../../../components/DeleteButton';
import { ActionBar } from '../../../components/ui/ActionBar';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DetailRow } from '../../../components/ui/DetailRow';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Inline } from '../../../components/ui/Inline';
import { RowGroup } from '../../../components/ui/RowGroup';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { formatShortDate, getSiteDate } from '../../../domain/siteTime';
import { sortByTag } from '../../../domain/turbines';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useCurrentRecords } from '../../../hooks/useRecords';
import { useSite, useSiteTimezone, useTemplate } from '../../../hooks/useReferenceData';
import { taskPriorityAppearances } from '../../../theme/appearances';
import { formatRecurrence, getIssueDate } from '../schedule';
import { useAssigneeName } from '../useAssigneeName';

interface Props {
  plan: ServicePlan;
}

export function PlanDetail({ plan }: Props) {
  const navigation = useAppNavigation();
  const site = useSite(plan.site_id);
  const today = getSiteDate(useNow(), useSiteTimezone(plan.site_id));
  const template = useTemplate(plan.template_version_id);
  const assigneeName = useAssigneeName(plan);
  const turbines = sortByTag(
    useCurrentRecords('turbine').filter(({ id }) => plan.turbine_ids.includes(id)),
  );
  const [stopPlan] = useDeleteServicePlanMutation();

  return (
    <ScrollPage
      header={
        <BarHeader title="Service" subtitle={site?.name}>
          <DeleteButton
            label="Stop repeating"
            question="Stop this service?"
            consequence="No more tasks are created. Those already on Dispatch stay."
            confirmLabel="Stop service"
            confirmation="Service stopped"
            onDelete={() => stopPlan({ id: plan.id }).unwrap()}
          />
        </BarHeader>
      }
      footer={
        <ActionBar>
          <Button
            icon={PencilLine}
            label="Edit service"
            onPress={() => navigation.navigate('ServicePlanEditor', { planId: plan.id })}
          />
        </ActionBar>
      }
    >
      <AppText role="heading" variant="heading">
        {plan.title}
      </AppText>
      {plan.description ? <AppText>{plan.description}</AppText> : null}
      <HeroCard illustration="solid">
        <AppText variant="label" color="onHero">
          Next round due
        </AppText>
        <AppText variant="pageTitle" color="onHero">
          {formatShortDate(plan.due_date, today)}
        </AppText>
        <AppText
          variant="secondary"
          color="onHero"
        >{`Tasks appear on ${formatShortDate(getIssueDate(plan.due_date), today)}`}</AppText>
      </HeroCard>
      <RowGroup>
        {plan.recurrence && <DetailRow label="Repeats" value={formatRecurrence(plan.recurrence)} />}
        <DetailRow label="Assigned to" value={assigneeName} />
        <DetailRow label="Priority" value={taskPriorityAppearances[plan.priority].label} />
        <DetailRow label="Checklist" value={template?.name ?? 'None'} />
      </RowGroup>
      <SectionHeading title="Turbines" count={turbines.length} />
      <Card>
        <Inline>
          {turbines.map(({ id, tag }) => (
            <Badge key={id} tone="primary" label={tag} />
          ))}
        </Inline>
      </Card>
    </ScrollPage>
  );
}
