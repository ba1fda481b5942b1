import { Banner } from '../../../components/ui/Banner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCachedRecord } from '../../../hooks/useRecords';

interface Props {
  inspectionId: string;
}

/** Waiting to sync is normal in a tower, so only a failure takes room from the checklist. */
export function RunSyncFailure({ inspectionId }: Props) {
  const navigation = useAppNavigation();
  if (useCachedRecord('inspection', inspectionId)?.syncState !== 'failed') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message="Not synced yet. Your answers are safe."
      action={{ label: 'See why', onPress: () => navigation.navigate('Sync') }}
    />
  );
}
