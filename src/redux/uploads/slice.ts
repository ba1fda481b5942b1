import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import type { Attachment, AttachmentKind, UploadState } from '../../api/generated';
import type { AttachmentOwner } from '../../domain/attachments';

/** An attachment as screens show it, whether it is on this phone or on the server. */
export interface AttachmentItem {
  id: string;
  kind: AttachmentKind;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  status: UploadState;
  /** From 0 to 1, and present only during a transfer. */
  progress?: number;
  lastError?: ApiError;
}

/** A file that the server has not confirmed. */
export interface Upload extends AttachmentItem {
  status: 'pending' | 'failed';
  owner: AttachmentOwner;
  /** False while the owner is only an unsaved form. */
  isOwnerSaved: boolean;
  queueIndex: number;
  attemptCount: number;
}

interface UploadsState {
  queue: Upload[];
  /** Confirmed since launch. They stay visible while their record has not been pulled again. */
  uploaded: Attachment[];
  /** Hidden, whether or not the server has removed them yet. */
  removedIds: string[];
  /** Why the server refused a removal, by attachment ID. */
  removalErrors: Record<string, ApiError>;
}

const initialState: UploadsState = { queue: [], uploaded: [], removedIds: [], removalErrors: {} };

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadsStored(state, action: PayloadAction<Upload[]>) {
      const storedIds = new Set(action.payload.map(upload => upload.id));
      state.queue = [
        ...state.queue.filter(upload => !storedIds.has(upload.id)),
        ...action.payload,
      ].sort((first, second) => first.queueIndex - second.queueIndex);
    },
    uploadProgressed(state, action: PayloadAction<Pick<Upload, 'id' | 'progress'>>) {
      const upload = state.queue.find(({ id }) => id === action.payload.id);
      if (upload) {
        upload.progress = action.payload.progress;
      }
    },
    uploadConfirmed(state, action: PayloadAction<Attachment>) {
      state.queue = state.queue.filter(({ id }) => id !== action.payload.id);
      state.uploaded.push(action.payload);
    },
    uploadDeleted(state, action: PayloadAction<string>) {
      state.queue = state.queue.filter(({ id }) => id !== action.payload);
    },
    removalsStored(state, action: PayloadAction<string[]>) {
      state.removedIds.push(...action.payload);
      action.payload.forEach(id => delete state.removalErrors[id]);
    },
    removalRefused(state, { payload }: PayloadAction<{ id: string; error: ApiError }>) {
      state.removedIds = state.removedIds.filter(id => id !== payload.id);
      state.removalErrors[payload.id] = payload.error;
    },
    removalErrorDismissed(state, action: PayloadAction<string>) {
      delete state.removalErrors[action.payload];
    },
  },
  selectors: { selectUploads: state => state.queue },
});

export const { selectUploads } = uploadsSlice.selectors;
export const {
  uploadsStored,
  uploadProgressed,
  uploadConfirmed,
  uploadDeleted,
  removalsStored,
  removalRefused,
  removalErrorDismissed,
} = uploadsSlice.actions;
