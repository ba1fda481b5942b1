import { InitialLoadState } from '../../../components/InitialLoadState';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

interface Props {
  /** Absent for a user who may not import. */
  onImport?: () => void;
}

/** Tells a register without turbines apart from one that has not been downloaded yet. */
export function EmptyRegisterState({ onImport }: Props) {
  const { isInitialLoad } = useSyncStatus();

  if (isInitialLoad) {
    return <InitialLoadState subject="Turbines" />;
  }
  return (
    <EmptyState
      title="No turbines yet"
      message={
        onImport
          ? 'Import your register from a spreadsheet, or add turbines one by one.'
          : 'Ask your supervisor to add your site’s turbines.'
      }
      action={onImport && { label: 'Import a register', onPress: onImport }}
    />
  );
}
