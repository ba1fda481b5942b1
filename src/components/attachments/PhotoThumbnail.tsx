import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { Image, StyleSheet } from 'react-native';
import { useAttachmentFile } from '../../hooks/useAttachmentFile';
import type { AttachmentItem } from '../../redux/uploads/slice';
import { loadThumbnail } from '../../sync/uploads/attachmentFiles';
import { sizes } from '../../theme/metrics';
import { Icon } from '../ui/Icon';

interface Props {
  item: AttachmentItem;
}

/** Fills its parent, or shows an icon while the photo is loading or unavailable. */
export function PhotoThumbnail({ item }: Props) {
  const { file: uri, error, reportError } = useAttachmentFile(item, loadThumbnail);
  if (!uri) {
    return <Icon icon={error ? ImageOff : ImageIcon} color="neutral" size={sizes.iconLarge} />;
  }
  return (
    <Image
      source={{ uri }}
      // Android would otherwise decode a local photo at its full size.
      resizeMethod="resize"
      onError={reportError}
      style={StyleSheet.absoluteFill}
    />
  );
}
