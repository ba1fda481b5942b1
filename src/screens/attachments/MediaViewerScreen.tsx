import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeUploadStatus } from '../../components/attachments/describeUploadStatus';
import { FailedUploadsBanner } from '../../components/attachments/FailedUploadsBanner';
import { RemoveAttachmentSheet } from '../../components/attachments/RemoveAttachmentSheet';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { formatFileSize, isRemovable } from '../../domain/attachments';
import { useAttachments } from '../../hooks/useAttachments';
import type { ScreenProps } from '../../navigation/routes';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { attachmentKindAppearances } from '../../theme/appearances';
import { MediaPage } from './components/MediaPage';
import { MediaView } from './components/MediaView';

/** Pages through one owner's photos and videos. */
export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>) {
  const { owner, initialIndex, removalScope } = route.params;
  const items = useAttachments(owner).filter(({ kind }) => kind !== 'file');
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [itemToRemove, setItemToRemove] = useState<AttachmentItem>();
  const index = Math.min(selectedIndex, items.length - 1);
  const item = items[index];

  const isEmpty = item === undefined;
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  if (isEmpty) {
    return null;
  }
  return (
    <MediaPage
      title={attachmentKindAppearances[item.kind].label}
      subtitle={`${formatFileSize(item.sizeBytes)} · ${describeUploadStatus(item)}`}
      headerAction={
        isRemovable(item.status, removalScope) && (
          <IconButton
            icon={Trash}
            label={`Remove ${item.kind}`}
            onPress={() => setItemToRemove(item)}
          />
        )
      }
      footer={
        <>
          <FailedUploadsBanner items={[item]} />
          {items.length > 1 && (
            <View style={styles.pager}>
              <IconButton
                icon={ChevronLeft}
                label="Previous"
                disabled={index === 0}
                onPress={() => setSelectedIndex(index - 1)}
              />
              <AppText variant="bodyStrong">{`${index + 1} of ${items.length}`}</AppText>
              <IconButton
                icon={ChevronRight}
                label="Next"
                disabled={index === items.length - 1}
                onPress={() => setSelectedIndex(index + 1)}
              />
            </View>
          )}
        </>
      }
    >
      <MediaView item={item} />
      <RemoveAttachmentSheet item={itemToRemove} onClose={() => setItemToRemove(undefined)} />
    </MediaPage>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
