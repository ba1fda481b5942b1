import { useCallback, useEffect, useRef } from 'react';

/**
 * Defers a sheet's action until the sheet has left the screen, because iOS drops a modal or a
 * system picker that is presented while another is closing. Pass `runPendingAction` as the
 * sheet's `onClosed`.
 */
export function useActionAfterClose(onClose: () => void) {
  const pendingActionRef = useRef<() => unknown>(undefined);

  const runPendingAction = useCallback(() => {
    const action = pendingActionRef.current;
    pendingActionRef.current = undefined;
    action?.();
  }, []);

  // A sheet that its owner unmounts in `onClose` never reports `onClosed`.
  useEffect(() => runPendingAction, [runPendingAction]);

  function closeWithAction(action: () => unknown) {
    pendingActionRef.current = action;
    onClose();
  }

  return { closeWithAction, runPendingAction };
}
