import type { AttachmentOwner, RemovalScope } from '../../domain/attachments';
import type { CaptureMode } from '../../services/Camera';

export type AttachmentRoutes = {
  Capture: { owner: AttachmentOwner; mode: CaptureMode };
  /** `initialIndex` counts the owner's photos and videos. */
  MediaViewer: { owner: AttachmentOwner; initialIndex: number; removalScope: RemovalScope };
};
