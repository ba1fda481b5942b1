import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RecordType } from '../../api/generated';
import { applyOutboxItems } from '../outbox/overlay';
import { OPERATIONS, type OutboxItem } from '../outbox/types';
import type { RootState } from '../store';
import type { ConfirmedRecords, LocalRecords, RecordTables } from './types';

interface RecordSelectors<TRecord> {
  selectById(state: RootState, id: string): TRecord | undefined;
  selectCurrent(state: RootState): TRecord[];
  selectHistory(state: RootState): TRecord[];
  selectAll(state: RootState): TRecord[];
}

/** A confirmed record is a local record that has no edits. */
type LocalTables = { [TType in RecordType]: Record<string, LocalRecords[TType]> };

/** Returns the previous list when the new one has the same elements. */
const STABLE_LIST_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

function groupByRecordId(items: OutboxItem[]): Map<string, OutboxItem[]> {
  const groups = new Map<string, OutboxItem[]>();
  items.forEach(item => groups.set(item.recordId, [...(groups.get(item.recordId) ?? []), item]));
  return groups;
}

function createRecordSelectors<TType extends RecordType>(
  type: TType,
): RecordSelectors<LocalRecords[TType]> {
  type LocalRecord = LocalRecords[TType];
  const getTable = (tables: LocalTables): Record<string, LocalRecord> => tables[type];
  const selectCurrentTable = (state: RootState) => getTable(state.records.current);
  const selectHistoryTable = (state: RootState) => getTable(state.records.history);

  const selectItems = createSelector(
    [(state: RootState) => state.outbox],
    items => items.filter(item => OPERATIONS[item.operation].entity === type),
    STABLE_LIST_OPTIONS,
  );

  /** The records that have outbox items. A record that an item deletes maps to undefined. */
  const selectEdited = createSelector(
    [selectItems, selectCurrentTable, selectHistoryTable],
    (items, currentTable, historyTable) => {
      const edited = new Map<string, LocalRecord | undefined>();
      for (const [id, recordItems] of groupByRecordId(items)) {
        edited.set(id, applyOutboxItems(type, currentTable[id] ?? historyTable[id], recordItems));
      }
      return edited;
    },
  );

  const selectCurrent = createSelector(
    [selectCurrentTable, selectEdited, (state: RootState) => state.session.user?.site_ids],
    (currentTable, edited, siteIds = []) =>
      [...new Map([...Object.entries(currentTable), ...edited]).values()].filter(
        (record): record is LocalRecord => record !== undefined && siteIds.includes(record.site_id),
      ),
  );

  const selectEditedHistoryIds = createSelector(
    [selectEdited, selectHistoryTable],
    (edited, table) => [...edited.keys()].filter(id => id in table),
    STABLE_LIST_OPTIONS,
  );

  const selectHistory = createSelector(
    [selectHistoryTable, selectEditedHistoryIds],
    (table, editedIds) => Object.values(table).filter(({ id }) => !editedIds.includes(id)),
  );

  return {
    selectCurrent,
    selectHistory,
    selectAll: createSelector([selectCurrent, selectHistory], (current, history) =>
      current.concat(history),
    ),
    selectById(state, id) {
      const edited = selectEdited(state);
      return edited.has(id)
        ? edited.get(id)
        : (selectCurrentTable(state)[id] ?? selectHistoryTable(state)[id]);
    },
  };
}

const SELECTORS: { [TType in RecordType]: RecordSelectors<LocalRecords[TType]> } = {
  turbine: createRecordSelectors('turbine'),
  task: createRecordSelectors('task'),
  report: createRecordSelectors('report'),
  inspection: createRecordSelectors('inspection'),
  day_log: createRecordSelectors('day_log'),
  notice: createRecordSelectors('notice'),
  notification: createRecordSelectors('notification'),
};

/** The record as the server last sent it, without the outbox's edits. */
export function selectConfirmedRecord<TType extends RecordType>(
  state: RootState,
  type: TType,
  id: string,
): ConfirmedRecords[TType] | undefined {
  const findRecord = (tables: RecordTables) => tables[type][id];
  return findRecord(state.records.current) ?? findRecord(state.records.history);
}

export function selectRecord<TType extends RecordType>(
  state: RootState,
  type: TType,
  id: string,
): LocalRecords[TType] | undefined {
  return SELECTORS[type].selectById(state, id);
}

/** The records that are loaded at launch, and those with outbox items. */
export function selectCurrentRecords<TType extends RecordType>(
  state: RootState,
  type: TType,
): LocalRecords[TType][] {
  return SELECTORS[type].selectCurrent(state);
}

/** The cached records that are not current. Saving current work does not change this list. */
export function selectHistoryRecords<TType extends RecordType>(
  state: RootState,
  type: TType,
): LocalRecords[TType][] {
  return SELECTORS[type].selectHistory(state);
}

export function selectAllRecords<TType extends RecordType>(
  state: RootState,
  type: TType,
): LocalRecords[TType][] {
  return SELECTORS[type].selectAll(state);
}
