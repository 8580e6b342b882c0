import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CompanyDto, UserDto } from '../../services/api/generatedApi';

/** `failed` means that the phone's storage could not be read. */
export type SessionStatus = 'loading' | 'failed' | 'signedOut' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  user: UserDto | null;
  company: CompanyDto | null;
  /** The email of the user whose token the server rejected. */
  expiredEmail: string | null;
}

const initialState: SessionState = {
  status: 'loading',
  user: null,
  company: null,
  expiredEmail: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileLoaded(
      state,
      { payload }: PayloadAction<{ user: UserDto; company: CompanyDto }>,
    ) {
      state.status = 'signedIn';
      state.user = payload.user;
      state.company = payload.company;
      state.expiredEmail = null;
    },
    // user and company remain, because signed-in screens render once more before they unmount.
    signedOut(
      state,
      { payload }: PayloadAction<{ expiredEmail: string | null }>,
    ) {
      state.status = 'signedOut';
      state.expiredEmail = payload.expiredEmail;
    },
    sessionLoadFailed(state) {
      state.status = 'failed';
    },
  },
});

export const { profileLoaded, signedOut, sessionLoadFailed } =
  sessionSlice.actions;
