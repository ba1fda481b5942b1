import { RecordPlaceholderPage } from '../../components/RecordPlaceholderPage';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';
import { TurbineDetailPage } from './components/TurbineDetailPage';

export function TurbineDetailScreen({ route }: ScreenProps<'TurbineDetail'>) {
  const lookup = useRecord('turbine', route.params.turbineId);

  return lookup.record ? (
    <TurbineDetailPage turbine={lookup.record} />
  ) : (
    <RecordPlaceholderPage subject="Turbine" result={lookup} />
  );
}
