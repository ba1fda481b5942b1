import { useCallback } from 'react';
import { preferencesUpdated, type Preferences } from '../redux/preferences/slice';
import { useAppSelector, useRuntime } from './useRuntime';

export function usePreferences() {
  const { store } = useRuntime();
  const preferences: Preferences = useAppSelector(state => state.preferences);
  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => {
      store.dispatch(preferencesUpdated(changes));
    },
    [store],
  );
  return { preferences, updatePreferences };
}
