import { useSelector } from 'react-redux';
import type { RootState } from '../redux/store';
import { useServices } from '../services/ServicesContext';
import { getRuntime, type Runtime } from '../sync/runtime';
import type { Workspace } from '../sync/Workspace';

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): Runtime {
  return getRuntime(useServices());
}

/** The signed-in user's workspace. Throws before the first sign-in. */
export function useWorkspace(): Workspace {
  const { sessions } = useRuntime();
  // A selector, because a sign-in both replaces the workspace and updates the store.
  return useAppSelector(() => sessions.getWorkspace());
}
