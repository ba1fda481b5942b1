import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ReferenceData } from '../../api/generated';

/** `user` is absent until the first download. */
type ReferenceDataState = Omit<ReferenceData, 'user'> & Partial<Pick<ReferenceData, 'user'>>;

const initialState: ReferenceDataState = {
  sites: [],
  crews: [],
  people: [],
  templates: [],
  error_codes: [],
};

export const referenceDataSlice = createSlice({
  name: 'referenceData',
  initialState,
  reducers: {
    referenceDataLoaded: (_state, action: PayloadAction<ReferenceData>) => action.payload,
  },
});

export const { referenceDataLoaded } = referenceDataSlice.actions;
