import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of this phone, whoever is signed in. */
export interface Preferences {
  theme: ThemePreference;
  notificationsEnabled: boolean;
  biometricUnlockEnabled: boolean;
}

const initialState: Preferences = {
  theme: 'system',
  notificationsEnabled: true,
  biometricUnlockEnabled: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesUpdated(state, action: PayloadAction<Partial<Preferences>>) {
      return { ...state, ...action.payload };
    },
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;
