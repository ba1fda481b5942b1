import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistSection } from '../../../api/generated';
import { AutosaveFailureGuard } from '../../../components/AutosaveFailureGuard';
import { BarHeader } from '../../../components/ui/BarHeader';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { spacing } from '../../../theme/metrics';
import { RunProgress } from './RunProgress';
import { RunSyncFailure } from './RunSyncFailure';
import { SaveStatus } from './SaveStatus';
import { SectionIndexSheet } from './SectionIndexSheet';
import { useRunValue, type RunProps } from './useRunValue';

interface Props extends RunProps {
  onSelectSection: (section: ChecklistSection) => void;
}

/** The title, the progress, and any failure to store or sync, pinned above the checklist. */
export function RunHeader({ store, onSelectSection }: Props) {
  const storageError = useRunValue(store, () => store.storageError);
  const [isIndexOpen, setIsIndexOpen] = useState(false);
  return (
    <>
      <BarHeader title={store.template.name} subtitle={<SaveStatus store={store} />}>
        <IconButton icon={List} label="Sections" onPress={() => setIsIndexOpen(true)} />
      </BarHeader>
      <View style={styles.status}>
        <RunProgress store={store} />
        {storageError ? (
          <>
            <AutosaveFailureGuard />
            <Button
              compact
              variant="secondary"
              label="Save again"
              onPress={() => store.storeAnswers()}
            />
          </>
        ) : (
          <RunSyncFailure inspectionId={store.inspection.id} />
        )}
      </View>
      <SectionIndexSheet
        store={store}
        visible={isIndexOpen}
        onSelect={onSelectSection}
        onClose={() => setIsIndexOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
