import type { Attachment, AttachmentKind, AttachmentOwnerType } from '../api/generated';
import { createId } from '../domain/createId';
import type { TransferResponse, UploadRequest } from '../services/FileTransfer';
import type { FakeServices } from './fakes/createFakeServices';

export function createTestAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: createId(),
    owner_type: 'report',
    owner_id: createId(),
    kind: 'photo',
    file_name: 'flange.jpg',
    object_key: 'object-key',
    mime: 'image/jpeg',
    size_bytes: 2048,
    sha256: 'checksum',
    upload_state: 'uploaded',
    ...overrides,
  };
}

export function createRefusal(status: number, code: string): TransferResponse {
  return { status, body: JSON.stringify({ type: 'about:blank', title: code, status, code }) };
}

/** Accepts the uploads of one simulated phone. */
export class FakeMediaServer {
  /** In the order of arrival. */
  readonly contentsById = new Map<string, string>();

  constructor(private readonly services: FakeServices) {
    services.fileTransfer.handleUpload = this.acceptUpload;
  }

  readonly acceptUpload = async (
    { fields, file }: UploadRequest,
    content: string,
  ): Promise<TransferResponse> => {
    const attachment = createTestAttachment({
      ...(fields as { id: string; owner_type: AttachmentOwnerType; kind: AttachmentKind }),
      file_name: file.name,
      size_bytes: await this.services.fileStorage.getSizeBytes(file.uri),
    });
    this.contentsById.set(attachment.id, content);
    return { status: 201, body: JSON.stringify(attachment) };
  };

  listContents(): string[] {
    return [...this.contentsById.values()];
  }
}
