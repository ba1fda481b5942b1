import { useCallback } from 'react';
import { describeError } from '../../api/errorMessages';
import { useToast } from '../ui/useToast';

/** Returns a rejection handler that shows the error as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(error => showToast(describeError(error), { tone: 'danger' }), [showToast]);
}
