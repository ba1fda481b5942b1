import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';

import type { ServicePlan } from '../../../api/generated';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { CardRow } from '../../../components/ui/CardRow';
import { IconTile } from '../../../components/ui/IconTile';
import { formatCount } from '../../../domain/formatCount';
import { formatDueDate, getSiteDate } from '../../../domain/siteTime';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useNow } from '../../../hooks/useClock';
import { useReferenceLookup, useSiteTimezone } from '../../../hooks/useReferenceData';
import { formatRecurrence } from '../schedule';
import { useAssigneeName } from '../useAssigneeName';

interface Props {
  plan: ServicePlan;
}

export function PlanRow({ plan }: Props) {
  const navigation = useAppNavigation();
  const { sites } = useReferenceLookup();
  const today = getSiteDate(useNow(), useSiteTimezone(plan.site_id));
  const assigneeName = useAssigneeName(plan);
  const details = [
    sites.size > 1 && sites.get(plan.site_id)?.name,
    formatCount(plan.turbine_ids.length, 'turbine'),
    assigneeName,
  ];

  return (
    <CardRow
      leading={<IconTile large icon={CalendarClock} />}
      title={plan.title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('ServicePlanDetail', { planId: plan.id })}
    >
      {plan.recurrence && (
        <Badge icon={Repeat} tone="primary" label={formatRecurrence(plan.recurrence)} />
      )}
      <AppText variant="secondary">{formatDueDate(plan.due_date, today)}</AppText>
    </CardRow>
  );
}
