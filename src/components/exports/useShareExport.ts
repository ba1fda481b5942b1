import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { getProblem } from '../../api/apiError';
import { createTransfer } from '../../api/createTransfer';
import { describeError } from '../../api/errorMessages';
import { buildUrl, type ApiRequest } from '../../api/sendRequest';
import { toLocalFileName } from '../../domain/attachments';
import { useRuntime } from '../../hooks/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { useToast } from '../ui/useToast';

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };

export const NOT_SYNCED_MESSAGE = 'This can be shared once it has synced.';

export interface ExportRequest extends Pick<ApiRequest, 'url' | 'params'> {
  /** The file name that the recipient sees, without its extension. */
  name: string;
  format: keyof typeof MIME_TYPES;
}

function describeExportError(error: unknown): string {
  const problem = getProblem(error);
  if (problem?.code === 'export_too_large') {
    return 'This is too much for one file. Choose a shorter period.';
  }
  const isDraftOnServer = problem?.errors?.some(({ code }) => code === 'not_submitted');
  return isDraftOnServer ? NOT_SYNCED_MESSAGE : describeError(error);
}

/** `shareExport` downloads a file and opens the share sheet. Leaving the screen cancels it. */
export function useShareExport() {
  const runtime = useRuntime();
  const { connectivity, fileTransfer, sharing } = useServices();
  const showToast = useToast();
  const [isDownloading, setIsDownloading] = useState(false);
  const controllerRef = useRef<AbortController>(undefined);

  useFocusEffect(useCallback(() => () => controllerRef.current?.abort(), []));

  async function downloadExport(request: ExportRequest, signal: AbortSignal) {
    const name = toLocalFileName(`${request.name}.${request.format}`);
    const transfer = createTransfer(runtime, buildUrl('', request));
    setIsDownloading(true);
    const result = await fileTransfer
      .downloadFile({ ...transfer.request, cachePath: `exports/${name}`, signal })
      .catch(transfer.throwNetworkError)
      .finally(() => setIsDownloading(false));
    return result.ok
      ? { uri: result.uri, name, mimeType: MIME_TYPES[request.format] }
      : transfer.throwResponseError(result);
  }

  async function shareExport(request: ExportRequest) {
    if (!connectivity.isOnline()) {
      showToast('Exporting needs a connection.', { tone: 'warning' });
      return;
    }
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    try {
      const file = await downloadExport(request, signal);
      if (!signal.aborted) {
        await sharing.shareFile(file);
      }
    } catch (error) {
      if (!signal.aborted) {
        showToast(describeExportError(error), { tone: 'danger' });
      }
    }
  }

  return { isDownloading, shareExport };
}
