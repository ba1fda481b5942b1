import Hash from 'lucide-react-native/icons/hash';
import { describeError } from '../../../api/errorMessages';
import { BarHeader } from '../../../components/ui/BarHeader';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ErrorState } from '../../../components/ui/ErrorState';
import { ListSkeleton } from '../../../components/ui/ListSkeleton';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useRefresh } from '../../../hooks/useRefresh';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

/** The catalogue before the first download, or while no turbine has a model. */
export function NoModelsPage() {
  const navigation = useAppNavigation();
  const { isInitialLoad, lastError } = useSyncStatus();
  const { refresh } = useRefresh();

  return (
    <ScrollPage header={<BarHeader title="Error codes" />}>
      {isInitialLoad &&
        (lastError ? (
          <ErrorState message={describeError(lastError)} onRetry={refresh} />
        ) : (
          <ListSkeleton />
        ))}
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
