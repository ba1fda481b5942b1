import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import type { AttachmentOwner } from '../domain/attachments';
import { selectAttachmentItems, selectItemAttachmentCounts } from '../redux/uploads/selectors';
import type { AttachmentItem } from '../redux/uploads/slice';
import { useAppSelector, useWorkspace } from './useRuntime';

function areItemsEqual(first: AttachmentItem[], second: AttachmentItem[]): boolean {
  return (
    first.length === second.length &&
    first.every((item, index) => shallowEqual(item, second[index]))
  );
}

export function useAttachments(owner: AttachmentOwner): AttachmentItem[] {
  return useAppSelector(state => selectAttachmentItems(state, owner), areItemsEqual);
}

/** Maps the result ID of each inspection item that has attachments to their count. */
export function useAttachmentCounts(inspectionId: string): Record<string, number> {
  return useAppSelector(state => selectItemAttachmentCounts(state, inspectionId), shallowEqual);
}

/** Returns the function to call when a record is deleted, or its unsaved form is discarded. */
export function useDiscardAttachments(): (recordId: string) => Promise<void> {
  const { uploads } = useWorkspace();
  return useCallback(recordId => uploads.discardRecord(recordId), [uploads]);
}
