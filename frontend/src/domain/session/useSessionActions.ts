import { useMemo } from 'react';
import type { ApiError } from '../../services/api/apiError';
import { useSessionManager } from './useSessionManager';

export interface SessionActions {
  /** Resolves to null on success. */
  signIn: (email: string, password: string) => Promise<ApiError | null>;
  /** Works offline, and keeps the user's unsynced records on the phone. */
  signOut: () => Promise<void>;
  /** Resolves to null on success. */
  changePassword: (
    currentPassword: string,
    newPassword: string,
  ) => Promise<ApiError | null>;
  /** Reads the stored session again after the status `failed`. */
  restoreSession: () => Promise<void>;
  /** Leaves the status `failed` without removing anything. */
  openSignIn: () => void;
}

export function useSessionActions(): SessionActions {
  const sessionManager = useSessionManager();
  return useMemo<SessionActions>(
    () => ({
      signIn: (email, password) => sessionManager.signIn(email, password),
      signOut: () => sessionManager.signOut(),
      changePassword: (currentPassword, newPassword) =>
        sessionManager.changePassword(currentPassword, newPassword),
      restoreSession: () => sessionManager.restoreSession(),
      openSignIn: () => sessionManager.openSignIn(),
    }),
    [sessionManager],
  );
}
