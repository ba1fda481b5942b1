import type { AttachmentOwner } from '../../domain/attachments';
import { useAttachments } from '../../hooks/useAttachments';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { AttachmentList } from './AttachmentList';

interface Props {
  owner: AttachmentOwner;
  /** Makes the gallery a page section, with this heading and a card of its own. */
  title?: string;
}

/** A record's attachments, read-only. Renders nothing when it has none. */
export function AttachmentGallery({ owner, title }: Props) {
  const items = useAttachments(owner);
  if (items.length === 0) {
    return null;
  }
  const list = <AttachmentList owner={owner} items={items} removalScope="none" />;
  return title ? (
    <>
      <SectionHeading title={title} count={items.length} />
      <Card>{list}</Card>
    </>
  ) : (
    list
  );
}
