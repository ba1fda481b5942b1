import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/errorMessages';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import type { MenuAction } from '../../../components/ui/ActionMenu';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconTile } from '../../../components/ui/IconTile';
import { Inline } from '../../../components/ui/Inline';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useAppSelector, useRuntime, useWorkspace } from '../../../hooks/useRuntime';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import { selectIsAwaitingOwner } from '../../../redux/uploads/selectors';
import type { Upload } from '../../../redux/uploads/slice';
import { useServices } from '../../../services/ServicesContext';
import { loadOriginal } from '../../../sync/uploads/attachmentFiles';
import { attachmentKindAppearances, historyTypeAppearances } from '../../../theme/appearances';
import { describeWaiting } from '../describeWaiting';
import { EntryCard } from './EntryCard';
import { EntryHeader } from './EntryHeader';

interface Props {
  upload: Upload;
}

/** One file that the server does not have yet. */
export function UploadCard({ upload }: Props) {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { sharing } = useServices();
  const { uploads } = useWorkspace();
  const { owner } = upload;
  const recordType = owner.type === 'inspection_item' ? 'inspection' : owner.type;
  const record = useCachedRecord(recordType, owner.recordId);
  const isAwaitingOwner = useAppSelector(state => selectIsAwaitingOwner(state, upload));
  const isOnline = useIsOnline();
  const openRecord = useOpenRecord();
  const showError = useErrorToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const kind = attachmentKindAppearances[upload.kind];
  const recordName = historyTypeAppearances[recordType].label.toLowerCase();
  const hasFailed = upload.status === 'failed';
  const openDiscard = () => setIsDiscardOpen(true);
  const waitingReason = isAwaitingOwner
    ? `Waiting for its ${recordName} to be ${record ? 'sent' : 'saved'}`
    : describeWaiting(isOnline, upload.attemptCount, upload.lastError);

  function openOwner() {
    if (record) {
      openRecord({ type: recordType, id: record.id });
    } else if (owner.type === 'report') {
      navigation.push('ReportEditor', { reportId: owner.recordId });
    } else {
      navigation.push('DayLogEditor');
    }
  }

  async function shareFile() {
    const uri = await loadOriginal(runtime, upload, {});
    await sharing.shareFile({ uri, name: upload.fileName, mimeType: upload.mimeType });
  }

  const isInUnsavedForm = !upload.isOwnerSaved && owner.type !== 'inspection_item';
  const menuActions: MenuAction[] = [
    { label: 'Share', icon: Share2, onPress: () => shareFile().catch(showError) },
  ];
  if (!hasFailed) {
    menuActions.push({ label: 'Discard', icon: Trash, tone: 'danger', onPress: openDiscard });
  }

  return (
    <EntryCard label={upload.fileName}>
      <EntryHeader
        leading={<IconTile large icon={kind.icon} />}
        title={`${kind.label} for ${recordName}`}
        subtitle={upload.fileName}
        onPress={record || isInUnsavedForm ? openOwner : undefined}
        menuActions={menuActions}
      />
      {hasFailed && (
        <>
          <Banner tone="danger" title="Upload failed" message={describeError(upload.lastError)} />
          <Inline>
            <Button
              compact
              variant="dangerSecondary"
              label="Discard"
              onPress={openDiscard}
              style={styles.action}
            />
            <Button
              compact
              label="Retry"
              onPress={() => uploads.retryUpload(upload.id).catch(showError)}
              style={styles.action}
            />
          </Inline>
        </>
      )}
      {upload.progress === undefined ? (
        !hasFailed && <AppText variant="secondary">{waitingReason}</AppText>
      ) : (
        <ProgressBar fraction={upload.progress} label={`Uploading ${upload.fileName}`} />
      )}
      <ConfirmSheet
        visible={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        title={`Discard this ${kind.label.toLowerCase()}?`}
        message={`${upload.fileName} is removed from Uptower and will not be sent.`}
        destructive
        confirmLabel="Discard"
        cancelLabel="Keep"
        onConfirm={() => uploads.discardUpload(upload.id).catch(showError)}
      />
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
