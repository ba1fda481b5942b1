import { TabHeader } from '../../components/ui/TabHeader';
import { AssistantPage } from './components/AssistantPage';

export function AssistantTabScreen() {
  return <AssistantPage headerComponent={TabHeader} />;
}
