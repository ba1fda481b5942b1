import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { useRecord } from '../../hooks/useRecord';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { TurbineForm } from './components/TurbineForm';

export function TurbineEditorScreen({ route }: ScreenProps<'TurbineEditor'>) {
  const { turbineId, siteId } = route.params ?? {};
  const user = useCurrentUser();
  const lookup = useRecord('turbine', turbineId);
  const onlySiteId = user.site_ids.length === 1 ? user.site_ids[0] : undefined;

  if (turbineId && !lookup.record) {
    return <RecordPlaceholderPage subject="Turbine" result={lookup} />;
  }
  return <TurbineForm turbine={lookup.record} defaultSiteId={siteId ?? onlySiteId} />;
}
