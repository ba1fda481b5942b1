import { useEffect, useEffectEvent, useState } from 'react';
import type { AttachmentItem } from '../redux/uploads/slice';
import type { AppContext } from '../sync/SyncContext';
import { useRuntime } from './useRuntime';
import { useIsOnline } from './useSyncStatus';

type FileLoader<TFile> = (
  context: AppContext,
  item: AttachmentItem,
  options: { signal: AbortSignal },
) => Promise<TFile>;

/** Runs one of the loaders of `attachmentFiles`. Key the calling component by `item.id`. */
export function useAttachmentFile<TFile>(item: AttachmentItem, loadFile: FileLoader<TFile>) {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ file?: TFile; error?: unknown }>({});
  const [retryCount, setRetryCount] = useState(0);

  const runLoader = useEffectEvent((signal: AbortSignal) => {
    loadFile(runtime, item, { signal }).then(
      file => signal.aborted || setResult({ file }),
      (error: unknown) => signal.aborted || setResult({ error }),
    );
  });

  // A file moves when its upload is confirmed.
  const isUploaded = item.status === 'uploaded';
  useEffect(() => {
    const controller = new AbortController();
    runLoader(controller.signal);
    return () => controller.abort();
  }, [isUploaded, retryCount]);

  function retryLoad() {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  const retryFailure = useEffectEvent(() => result.error !== undefined && retryLoad());
  useEffect(() => {
    if (isOnline) {
      retryFailure();
    }
  }, [isOnline]);

  return {
    ...result,
    /** For a file that loaded but cannot be shown. */
    reportError: (error: unknown) => setResult({ error }),
    retryLoad,
  };
}
