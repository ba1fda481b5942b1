import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import type { AttachmentOwner } from '../domain/attachments';
import { selectAttachmentItems } from '../redux/uploads/selectors';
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

/** Returns the function to call when a record is deleted, or its unsaved form is discarded. */
export function useDiscardAttachments(): (recordId: string) => Promise<void> {
  const { uploads } = useWorkspace();
  return useCallback(recordId => uploads.discardRecord(recordId), [uploads]);
}
