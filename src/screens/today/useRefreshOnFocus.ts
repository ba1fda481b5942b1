import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useWorkspace } from '../../hooks/useRuntime';
import { useServices } from '../../services/ServicesContext';
import { logFailure } from '../../sync/logFailure';

/** Synchronises each time the screen gains focus on a phone without notification permission. */
export function useRefreshOnFocus(): void {
  const { pushChannel } = useServices();
  const { engine } = useWorkspace();

  useFocusEffect(
    useCallback(() => {
      async function synchronizeUnlessGranted() {
        if ((await pushChannel.permission()) !== 'granted') {
          await engine.synchronizeRecords();
        }
      }
      void logFailure('refresh on focus', synchronizeUnlessGranted());
    }, [pushChannel, engine]),
  );
}
