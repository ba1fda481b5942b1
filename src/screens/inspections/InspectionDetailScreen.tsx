import type { ScreenProps } from '../../navigation/routes';
import { InspectionLoader } from './components/InspectionLoader';
import { InspectionDetail } from './detail/InspectionDetail';

export function InspectionDetailScreen({ route }: ScreenProps<'InspectionDetail'>) {
  return <InspectionLoader inspectionId={route.params.inspectionId} component={InspectionDetail} />;
}
