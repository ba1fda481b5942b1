import { createSelector } from '@reduxjs/toolkit';
import { selectCurrentRecords } from '../records/selectors';
import type { RootState } from '../store';

function createIndexSelector<TItem extends { id: string }>(
  selectItems: (state: RootState) => readonly TItem[],
): (state: RootState) => ReadonlyMap<string, TItem> {
  return createSelector([selectItems], items => new Map(items.map(item => [item.id, item])));
}

export const selectReferenceLookup = createSelector(
  [
    createIndexSelector(state => state.referenceData.sites),
    createIndexSelector(state => state.referenceData.crews),
    createIndexSelector(state => state.referenceData.people),
    createIndexSelector(state => state.referenceData.templates),
    createIndexSelector(state => selectCurrentRecords(state, 'turbine')),
  ],
  (sites, crews, people, templates, turbines) => ({ sites, crews, people, templates, turbines }),
);

export type ReferenceLookup = ReturnType<typeof selectReferenceLookup>;
