import { useCallback, useEffect, useState } from 'react';
import { toApiError, type ApiError } from '../api/apiError';
import { useWorkspace } from './useRuntime';

export interface Autosave<TValue> {
  isLoaded: boolean;
  /** What was stored under the key when the form opened. `save` does not change it. */
  savedValue: TValue | undefined;
  /** Call on every change. Never rejects: a failure sets `error`. */
  save: (value: TValue) => Promise<void>;
  clear: () => Promise<void>;
  error: ApiError | undefined;
}

/** Keeps a form's input on this phone, for this user, across a kill or a sign-out. */
export function useAutosave<TValue>(key: string): Autosave<TValue> {
  const { autosaves } = useWorkspace();
  const [loaded, setLoaded] = useState<{ key: string; value?: TValue }>();
  const [error, setError] = useState<ApiError>();

  useEffect(() => {
    void autosaves.read<TValue>(key).then(value => setLoaded({ key, value }));
  }, [autosaves, key]);

  const save = useCallback(
    (value: TValue | undefined) =>
      autosaves.write(key, value).then(
        () => setError(undefined),
        writeError => setError(toApiError(writeError)),
      ),
    [autosaves, key],
  );
  const clear = useCallback(() => save(undefined), [save]);

  const isLoaded = loaded?.key === key;
  return { isLoaded, savedValue: isLoaded ? loaded.value : undefined, save, clear, error };
}
