import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../api/errorMessages';
import { useFieldCommands } from '../../hooks/useFieldCommands';
import { useTaskConflict } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../redux/outbox/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Inline } from '../ui/Inline';
import { ConflictChanges } from './ConflictChanges';
import { DiscardItemSheet } from './DiscardItemSheet';
import { useErrorToast } from './useErrorToast';

interface Props {
  /** A failed, refused or conflicting item. */
  item: OutboxItem;
  /** Adds an Edit button. */
  onEdit?: () => void;
}

function describeProblem({ status, lastError }: OutboxItem) {
  if (status === 'conflict') {
    return { title: 'Task changed by someone else', message: 'Your changes were not applied.' };
  }
  return {
    title: status === 'refused' ? 'Not accepted by the server' : 'Not sent yet',
    message: describeError(lastError),
  };
}

/** The cause of an item's failure and the ways out of it. Place it inside a `Card`. */
export function SyncProblem({ item, onEdit }: Props) {
  const { retryItem, reapplyTaskChanges } = useFieldCommands();
  const { reapplicableIds } = useTaskConflict(item.recordId);
  const showError = useErrorToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isConflict = item.status === 'conflict';
  const isEditAdvised = item.status === 'refused' && onEdit !== undefined;

  return (
    <>
      <Banner tone="danger" {...describeProblem(item)} />
      {isConflict && <ConflictChanges taskId={item.recordId} />}
      <Inline>
        <Button
          compact
          variant="dangerSecondary"
          label="Discard"
          onPress={() => setIsDiscardOpen(true)}
          style={styles.action}
        />
        {!isConflict && (
          <Button
            compact
            variant={isEditAdvised ? 'secondary' : 'primary'}
            label="Retry"
            onPress={() => retryItem(item.id).catch(showError)}
            style={styles.action}
          />
        )}
        {!isConflict && onEdit && (
          <Button
            compact
            variant={isEditAdvised ? 'primary' : 'secondary'}
            label="Edit"
            onPress={onEdit}
            style={styles.action}
          />
        )}
        {isConflict && reapplicableIds.length > 0 && (
          <Button
            compact
            label="Apply again"
            onPress={() => reapplyTaskChanges(item.recordId).catch(showError)}
            style={styles.action}
          />
        )}
      </Inline>
      <DiscardItemSheet
        item={item}
        visible={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
