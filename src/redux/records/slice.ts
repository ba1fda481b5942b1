import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CacheEntry, CacheTier, ConfirmedRecord, RecordKey, RecordTables } from './types';

/** The tiers are separate objects, so a change to current work copies none of the history. */
interface RecordsState extends Record<CacheTier, RecordTables> {
  isHistoryLoaded: boolean;
}

const EMPTY_TABLES: RecordTables = {
  turbine: {},
  task: {},
  report: {},
  inspection: {},
  day_log: {},
  notice: {},
  notification: {},
};

const initialState: RecordsState = {
  current: EMPTY_TABLES,
  history: EMPTY_TABLES,
  isHistoryLoaded: false,
};

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsStored(state, action: PayloadAction<{ tier: CacheTier; entries: CacheEntry[] }>) {
      const { tier, entries } = action.payload;
      const otherTier = tier === 'current' ? 'history' : 'current';
      for (const { type, record } of entries) {
        const table: Record<string, ConfirmedRecord> = state[tier][type];
        // Immer would otherwise freeze every nested value of thousands of records.
        table[record.id] = Object.freeze(record);
        delete state[otherTier][type][record.id];
      }
    },
    recordsRemoved(state, action: PayloadAction<RecordKey[]>) {
      for (const { type, id } of action.payload) {
        delete state.current[type][id];
        delete state.history[type][id];
      }
    },
    historyLoaded(state) {
      state.isHistoryLoaded = true;
    },
  },
});

export const { recordsStored, recordsRemoved, historyLoaded } = recordsSlice.actions;
