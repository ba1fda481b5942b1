import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/errorMessages';
import { useErrorToast } from '../../../components/sync/useErrorToast';
import { AppText } from '../../../components/ui/AppText';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { IconTile } from '../../../components/ui/IconTile';
import { Inline } from '../../../components/ui/Inline';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useCachedRecord } from '../../../hooks/useRecords';
import { useAppSelector, useWorkspace } from '../../../hooks/useRuntime';
import { useIsOnline } from '../../../hooks/useSyncStatus';
import { selectConfirmedOwner } from '../../../redux/uploads/selectors';
import type { Upload } from '../../../redux/uploads/slice';
import { attachmentKindAppearances, historyTypeAppearances } from '../../../theme/appearances';
import { describeWaiting } from '../describeWaiting';
import { EntryCard } from './EntryCard';
import { EntryHeader } from './EntryHeader';

interface Props {
  upload: Upload;
}

/** One file that the server does not have yet. */
export function UploadCard({ upload }: Props) {
  const { uploads } = useWorkspace();
  const { owner } = upload;
  const recordType = owner.type === 'inspection_item' ? 'inspection' : owner.type;
  const record = useCachedRecord(recordType, owner.recordId);
  const isOwnerConfirmed = useAppSelector(state => Boolean(selectConfirmedOwner(state, owner)));
  const isOnline = useIsOnline();
  const openRecord = useOpenRecord();
  const showError = useErrorToast();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const kind = attachmentKindAppearances[upload.kind];
  const recordName = historyTypeAppearances[recordType].label.toLowerCase();
  const hasFailed = upload.status === 'failed';
  const openDiscard = () => setIsDiscardOpen(true);
  const waitingReason = isOwnerConfirmed
    ? describeWaiting(isOnline, upload.attemptCount, upload.lastError)
    : `Waiting for its ${recordName} to be ${record ? 'sent' : 'saved'}`;

  return (
    <EntryCard label={upload.fileName}>
      <EntryHeader
        leading={<IconTile large icon={kind.icon} />}
        title={`${kind.label} for ${recordName}`}
        subtitle={upload.fileName}
        onPress={record && (() => openRecord({ type: recordType, id: record.id }))}
        menuActions={
          hasFailed ? [] : [{ label: 'Discard', icon: Trash, tone: 'danger', onPress: openDiscard }]
        }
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
              onPress={() => uploads.retry(upload.id).catch(showError)}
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
        onConfirm={() => uploads.discard(upload.id).catch(showError)}
      />
    </EntryCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
