import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '../../api/apiError';
import type { Instant } from '../../api/generated';

export interface SyncStatus {
  /** No pull of every site has finished since the cache was last empty. */
  isInitialLoad: boolean;
  isSyncing: boolean;
  lastSyncedAt?: Instant;
  /** Why the latest pull failed. */
  lastError?: ApiError;
}

const initialState: SyncStatus = { isInitialLoad: true, isSyncing: false };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(_state, action: PayloadAction<Instant>) {
      return { isInitialLoad: false, isSyncing: false, lastSyncedAt: action.payload };
    },
    syncPassAborted(state) {
      state.isSyncing = false;
    },
    syncPassFailed(state, action: PayloadAction<ApiError>) {
      state.isSyncing = false;
      state.lastError = action.payload;
    },
  },
});

export const { syncStarted, syncSucceeded, syncPassAborted, syncPassFailed } =
  syncStatusSlice.actions;
