import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant, PasswordGrant, User } from '../../api/generated';
import { referenceDataLoaded } from '../referenceData/slice';

export type SessionEndReason = 'expired' | 'revoked' | 'clock_changed' | 'storage_failed';

export interface SessionState {
  isRestored: boolean;
  /** Empty until the user has entered it. */
  serverUrl: string;
  /** Present between the password step and the second factor. */
  passwordGrant?: PasswordGrant;
  token?: string;
  expiresAt?: Instant;
  /** Outlives the token, so that a screen can still render while it unmounts. */
  user?: User;
  /** The server's time minus the phone's. */
  clockOffsetMs: number;
  isLocked: boolean;
  /** The sign-in screens are showing over a session that is still valid. */
  isReauthenticating: boolean;
  endReason?: SessionEndReason;
}

const initialState: SessionState = {
  isRestored: false,
  serverUrl: '',
  clockOffsetMs: 0,
  isLocked: false,
  isReauthenticating: false,
};

type StartedSession = Required<
  Pick<SessionState, 'token' | 'expiresAt' | 'user' | 'clockOffsetMs' | 'isLocked'>
>;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    serverUrlChanged(state, action: PayloadAction<string>) {
      state.serverUrl = action.payload;
    },
    sessionRestored(state) {
      state.isRestored = true;
    },
    passwordAccepted(state, action: PayloadAction<PasswordGrant>) {
      state.passwordGrant = action.payload;
    },
    reauthenticationStarted(state) {
      state.isReauthenticating = state.token !== undefined;
    },
    /** Goes back one step: from the second factor to the password, or from there to the session. */
    signInCancelled(state) {
      state.isReauthenticating &&= state.passwordGrant !== undefined;
      state.passwordGrant = undefined;
    },
    sessionStarted({ isRestored, serverUrl }, action: PayloadAction<StartedSession>) {
      return { ...initialState, isRestored, serverUrl, ...action.payload };
    },
    /** Keeps `passwordGrant`, so that an expiry does not interrupt the sign-in that replaces it. */
    sessionEnded(state, action: PayloadAction<Pick<SessionState, 'endReason' | 'user'>>) {
      const { isRestored, serverUrl, passwordGrant, user, clockOffsetMs } = state;
      const keptState = { isRestored, serverUrl, passwordGrant, user, clockOffsetMs };
      return { ...initialState, ...keptState, ...action.payload };
    },
    lockChanged(state, action: PayloadAction<boolean>) {
      state.isLocked = action.payload;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(referenceDataLoaded, (state, { payload }) => {
      if (payload.user.id === state.user?.id) {
        state.user = payload.user;
      }
    });
  },
});

export const {
  serverUrlChanged,
  sessionRestored,
  passwordAccepted,
  reauthenticationStarted,
  signInCancelled,
  sessionStarted,
  sessionEnded,
  lockChanged,
  clockOffsetMeasured,
} = sessionSlice.actions;
