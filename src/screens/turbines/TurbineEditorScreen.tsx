import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { AccessDeniedState } from '../../components/ui/AccessDeniedState';
import { BarHeader } from '../../components/ui/BarHeader';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useRecord } from '../../hooks/useRecord';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { TurbineForm } from './components/TurbineForm';

export function TurbineEditorScreen({ route }: ScreenProps<'TurbineEditor'>) {
  const { turbineId, siteId } = route.params ?? {};
  const user = useCurrentUser();
  const lookup = useRecord('turbine', turbineId);
  const onlySiteId = user.site_ids.length === 1 ? user.site_ids[0] : undefined;

  if (user.role !== 'supervisor') {
    return (
      <ScrollPage header={<BarHeader title="Turbine" />}>
        <AccessDeniedState message="Only supervisors can change the turbine register." />
      </ScrollPage>
    );
  }
  if (turbineId && !lookup.record) {
    return <RecordPlaceholderPage subject="Turbine" result={lookup} />;
  }
  return <TurbineForm turbine={lookup.record} defaultSiteId={siteId ?? onlySiteId} />;
}
