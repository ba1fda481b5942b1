import { shallowEqual } from 'react-redux';
import type { AttachmentOwnerType } from '../api/generated';
import { selectIsOwnerSaved } from '../redux/uploads/selectors';
import { selectUploads } from '../redux/uploads/slice';
import { useAppSelector } from './useRuntime';

/**
 * The IDs of the unsaved forms that have files. A form has no autosave yet if the app was killed or
 * locked as its first file was added, so the file is then the only trace of it.
 */
export function useUnsavedOwnerIds(type: AttachmentOwnerType): string[] {
  return useAppSelector(
    state =>
      selectUploads(state)
        .filter(
          ({ owner, isOwnerSaved }) =>
            owner.type === type && !isOwnerSaved && !selectIsOwnerSaved(state, owner),
        )
        .map(({ owner }) => owner.id),
    shallowEqual,
  );
}
