import type { User } from '../api/generated';
import { selectCurrentUser, selectSession } from '../redux/session/selectors';
import type { SessionActions } from '../sync/session/createSessionActions';
import { useAppSelector, useRuntime } from './useRuntime';

export function useSession() {
  return useAppSelector(selectSession);
}

/** Throws before the first sign-in. Role, crew and sites follow the server. */
export function useCurrentUser(): User {
  return useAppSelector(selectCurrentUser);
}

export function useSessionActions(): SessionActions {
  return useRuntime().sessionActions;
}
