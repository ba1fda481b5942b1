import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxChange, OutboxItem } from './types';

/** Sorted by `queueIndex`. */
const initialState: OutboxItem[] = [];

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxChanged(state, action: PayloadAction<OutboxChange>) {
      const { storedItems = [], removedItems = [] } = action.payload;
      const changedIds = new Set([...storedItems, ...removedItems].map(item => item.id));
      return (original(state) ?? [])
        .filter(item => !changedIds.has(item.id))
        .concat(storedItems)
        .sort((first, second) => first.queueIndex - second.queueIndex);
    },
  },
});

export const { outboxChanged } = outboxSlice.actions;
