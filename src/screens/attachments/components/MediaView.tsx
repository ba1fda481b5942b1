import type { AttachmentItem } from '../../../redux/uploads/slice';
import { PhotoView } from './PhotoView';
import { VideoView } from './VideoView';

interface Props {
  /** A photo or a video. */
  item: AttachmentItem;
}

export function MediaView({ item }: Props) {
  const ItemView = item.kind === 'video' ? VideoView : PhotoView;
  return <ItemView key={item.id} item={item} />;
}
