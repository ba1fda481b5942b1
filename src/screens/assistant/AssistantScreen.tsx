import { BarHeader } from '../../components/ui/BarHeader';
import type { ScreenProps } from '../../navigation/routes';
import { AssistantPage } from './components/AssistantPage';

export function AssistantScreen({ route }: ScreenProps<'Assistant'>) {
  return (
    <AssistantPage
      headerComponent={BarHeader}
      initialTurbineId={route.params?.turbineId}
      initialText={route.params?.question}
    />
  );
}
