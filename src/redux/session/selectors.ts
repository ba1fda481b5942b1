import { createSelector } from '@reduxjs/toolkit';
import type { User } from '../../api/generated';
import type { RootState } from '../store';
import type { SessionState } from './slice';

export type SessionStatus =
  | 'loading'
  | 'needs_server'
  | 'signed_out'
  | 'needs_enrolment'
  | 'needs_code'
  | 'locked'
  | 'signed_in';

function getSessionStatus(session: SessionState): SessionStatus {
  if (!session.isRestored) {
    return 'loading';
  }
  if (!session.serverUrl) {
    return 'needs_server';
  }
  if (session.passwordGrant) {
    return session.passwordGrant.mfa_enrolled ? 'needs_code' : 'needs_enrolment';
  }
  if (!session.token || session.isReauthenticating) {
    return 'signed_out';
  }
  return session.isLocked ? 'locked' : 'signed_in';
}

export const selectSession = createSelector([(state: RootState) => state.session], session => ({
  status: getSessionStatus(session),
  serverUrl: session.serverUrl,
  token: session.token,
  expiresAt: session.expiresAt,
  endReason: session.endReason,
  isReauthenticating: session.isReauthenticating,
  /** Absent after a sign-out, since the next user may be someone else. */
  previousEmail: session.token || session.endReason ? session.user?.email : undefined,
}));

export function selectCurrentUser(state: RootState): User {
  if (!state.session.user) {
    throw new Error('selectCurrentUser was called before any sign-in');
  }
  return state.session.user;
}
