import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { DiscardItemSheet } from '../../../components/sync/DiscardItemSheet';
import {
  describeAction,
  describeRecord,
  getTypedText,
} from '../../../components/sync/itemDescriptions';
import { SyncProblem } from '../../../components/sync/SyncProblem';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import type { MenuAction } from '../../../components/ui/ActionMenu';
import { AppText } from '../../../components/ui/AppText';
import { IconTile } from '../../../components/ui/IconTile';
import { TurbineTag } from '../../../components/ui/TurbineTag';
import { formatEventTime } from '../../../domain/siteTime';
import { useNow } from '../../../hooks/useClock';
import { useFailedBlocker } from '../../../hooks/useOutbox';
import { useSiteTimezone, useTemplate } from '../../../hooks/useReferenceData';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import type { OutboxItem } from '../../../redux/outbox/types';
import { useServices } from '../../../services/ServicesContext';
import { describeWaiting } from '../describeWaiting';
import { useItemDestinations } from '../useItemDestinations';
import { EntryCard } from './EntryCard';
import { EntryHeader } from './EntryHeader';

interface Props {
  item: OutboxItem;
}

/** One unsynced change, with the reason that it is waiting or the ways to resolve its failure. */
export function OutboxItemCard({ item }: Props) {
  const { sharing } = useServices();
  const { openRecord, editRecord } = useItemDestinations(item);
  const blocker = useFailedBlocker(item);
  const isOnline = useIsOnline();
  const savedTime = formatEventTime(item.occurredAt, useSiteTimezone(item.siteId), useNow());
  const typedText = getTypedText(item, useTemplate(item.label.templateVersionId));
  const showError = useErrorToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isPending = item.status === 'pending';
  const title = item.status === 'conflict' ? 'Your task changes' : describeAction(item);
  const { turbineTag } = item.label;

  const menuActions: MenuAction[] = [];
  if (isPending && editRecord) {
    menuActions.push({ label: 'Edit', icon: Pencil, onPress: editRecord });
  }
  if (typedText) {
    const shareText = () => sharing.shareText(typedText).catch(showError);
    menuActions.push({ label: 'Share as text', icon: Share2, onPress: shareText });
  }
  if (isPending) {
    const openDiscard = () => setIsDiscardOpen(true);
    menuActions.push({ label: 'Discard', icon: Trash, tone: 'danger', onPress: openDiscard });
  }
  const waitingReason = blocker
    ? `Waiting for “${describeAction(blocker)}” above`
    : describeWaiting(isOnline, item.attempts, item.lastError);

  return (
    <EntryCard label={title}>
      <EntryHeader
        leading={turbineTag ? <TurbineTag tag={turbineTag} /> : <IconTile large icon={FileText} />}
        title={title}
        subtitle={describeRecord(item)}
        onPress={openRecord}
        menuActions={menuActions}
      />
      {isPending ? (
        <>
          <AppText variant="secondary">{`Saved ${savedTime} · ${waitingReason}`}</AppText>
          <DiscardItemSheet
            item={item}
            visible={isDiscardOpen}
            onClose={() => setIsDiscardOpen(false)}
          />
        </>
      ) : (
        <SyncProblem item={item} onEdit={editRecord} />
      )}
    </EntryCard>
  );
}
