import Hash from 'lucide-react-native/icons/hash';
import { InitialLoadState } from '../../../components/InitialLoadState';
import { BarHeader } from '../../../components/ui/BarHeader';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** The catalogue before the first download, or while no turbine has a model. */
export function NoModelsPage() {
  const navigation = useAppNavigation();
  const { isInitialLoad } = useSyncStatus();

  return (
    <ScrollPage header={<BarHeader title="Error codes" />}>
      {isInitialLoad && <InitialLoadState subject="Error codes" />}
      {!isInitialLoad && (
        <EmptyState
          icon={Hash}
          title="No turbine models yet"
          message="Codes belong to a model, so give your turbines theirs first."
          action={{ label: 'Open turbines', onPress: () => navigation.navigate('Turbines') }}
        />
      )}
    </ScrollPage>
  );
}
