import type { ScreenProps } from '../../navigation/routes';
import { InspectionLoader } from './components/InspectionLoader';
import { InspectionRun } from './run/InspectionRun';
import { InspectionStart } from './start/InspectionStart';

export function InspectionRunScreen({ route, navigation }: ScreenProps<'InspectionRun'>) {
  const { inspectionId, taskId, turbineId } = route.params ?? {};
  if (inspectionId) {
    return <InspectionLoader inspectionId={inspectionId} component={InspectionRun} />;
  }
  return (
    <InspectionStart
      taskId={taskId}
      turbineId={turbineId}
      onOpen={id => navigation.setParams({ inspectionId: id })}
    />
  );
}
