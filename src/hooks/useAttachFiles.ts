import { useState } from 'react';
import { describeError } from '../api/errorMessages';
import type { AttachmentKind } from '../api/generated';
import type { AttachmentOwner } from '../domain/attachments';
import type { LocalFile } from '../services/LocalFile';
import { useWorkspace } from './useRuntime';

/** Attaches files to `owner`. `errorMessage` explains those of the last call that were not added. */
export function useAttachFiles(owner: AttachmentOwner, kind: AttachmentKind) {
  const { uploads } = useWorkspace();
  const [errorMessage, setErrorMessage] = useState<string>();

  /** `getFiles` opens a picker or the camera. Resolves to the new IDs, and never rejects. */
  async function attachFiles(getFiles: () => Promise<LocalFile[]>): Promise<string[]> {
    const uploadIds: string[] = [];
    const messages: string[] = [];
    setErrorMessage(undefined);
    try {
      for (const file of await getFiles()) {
        const result = await uploads.addUpload(owner, kind, file);
        if ('rejection' in result) {
          messages.push(result.rejection);
        } else {
          uploadIds.push(result.uploadId);
        }
      }
    } catch (error) {
      messages.push(describeError(error));
    }
    setErrorMessage(messages.join('\n') || undefined);
    return uploadIds;
  }

  return { attachFiles, errorMessage };
}
