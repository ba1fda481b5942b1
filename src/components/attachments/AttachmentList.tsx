import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isRemovable, type AttachmentOwner, type RemovalScope } from '../../domain/attachments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { spacing } from '../../theme/metrics';
import { Inline } from '../ui/Inline';
import { FailedUploadsBanner } from './FailedUploadsBanner';
import { FileRow } from './FileRow';
import { MediaTile } from './MediaTile';
import { RefusedRemovalBanner } from './RefusedRemovalBanner';
import { RemoveAttachmentSheet } from './RemoveAttachmentSheet';

interface Props {
  owner: AttachmentOwner;
  items: AttachmentItem[];
  removalScope: RemovalScope;
}

/** A grid of photos and videos, followed by the documents. */
export function AttachmentList({ owner, items, removalScope }: Props) {
  const navigation = useAppNavigation();
  const [itemToRemove, setItemToRemove] = useState<AttachmentItem>();
  const mediaItems = items.filter(item => item.kind !== 'file');
  const fileItems = items.filter(item => item.kind === 'file');
  return (
    <View style={styles.list}>
      {mediaItems.length > 0 && (
        <Inline>
          {mediaItems.map((item, index) => (
            <MediaTile
              key={item.id}
              item={item}
              index={index}
              onPress={() =>
                navigation.navigate('MediaViewer', { owner, removalScope, initialIndex: index })
              }
            />
          ))}
        </Inline>
      )}
      {fileItems.map(item => (
        <FileRow
          key={item.id}
          item={item}
          onRemove={
            isRemovable(item.status, removalScope) ? () => setItemToRemove(item) : undefined
          }
        />
      ))}
      <FailedUploadsBanner items={items} />
      <RefusedRemovalBanner items={items} />
      <RemoveAttachmentSheet item={itemToRemove} onClose={() => setItemToRemove(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
