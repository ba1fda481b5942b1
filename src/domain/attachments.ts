import type { AttachmentKind, AttachmentOwnerType, UploadState } from '../api/generated';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_LOCAL_FILE_NAME_LENGTH = 60;

export const MAX_ATTACHMENT_COUNT = 20;
export const MAX_SIZE_BYTES: Record<AttachmentKind, number> = {
  photo: 20 * MEGABYTE,
  video: 200 * MEGABYTE,
  file: 25 * MEGABYTE,
};

export interface AttachmentOwner {
  type: AttachmentOwnerType;
  /** The ID of the report, the inspection item's result or the day log entry. */
  id: string;
  /** The ID of the report, the inspection or the day log entry. */
  recordId: string;
}

/** Sizes round up, so a file just over a limit does not read as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${Math.ceil((sizeBytes / MEGABYTE) * 10) / 10} MB`;
}

/** Returns why a file cannot join `existingCount` others, or undefined when it can. */
export function validateAttachment(
  { kind, fileName, sizeBytes }: { kind: AttachmentKind; fileName: string; sizeBytes: number },
  existingCount: number,
): string | undefined {
  if (existingCount >= MAX_ATTACHMENT_COUNT) {
    return `${fileName} was not added. The limit is ${MAX_ATTACHMENT_COUNT} attachments.`;
  }
  if (sizeBytes > MAX_SIZE_BYTES[kind]) {
    const limit = formatFileSize(MAX_SIZE_BYTES[kind]);
    return `${fileName} is ${formatFileSize(sizeBytes)}. A ${kind} can be up to ${limit}.`;
  }
  return sizeBytes === 0 ? `${fileName} is empty.` : undefined;
}

/** Makes `fileName` safe as one path segment. It keeps the extension, which viewers rely on. */
export function toLocalFileName(fileName: string): string {
  return [...fileName.replace(/[/\\]|^\./g, '_')].slice(-MAX_LOCAL_FILE_NAME_LENGTH).join('');
}

/** Returns the extension with its dot, or an empty string. */
export function getFileExtension(fileName: string): string {
  return /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
}

/** What a screen lets the user remove. A submitted record keeps the files that have arrived. */
export type RemovalScope = 'all' | 'notUploaded' | 'none';

export function isRemovable(status: UploadState, scope: RemovalScope): boolean {
  return scope === 'all' || (scope === 'notUploaded' && status !== 'uploaded');
}
