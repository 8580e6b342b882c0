import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../bootstrap/createAppStore';
import type { CompanyDto, UserDto } from '../../services/api/generatedApi';
import { useAppSelector } from '../useAppStore';
import type { SessionState } from './sessionSlice';

const selectSession = createSelector(
  (state: RootState) => state.session,
  ({ status, user, company, expiredEmail }): SessionState => ({
    status,
    user: status === 'signedIn' ? user : null,
    company: status === 'signedIn' ? company : null,
    expiredEmail,
  }),
);

export function useSession(): SessionState {
  return useAppSelector(selectSession);
}

export function useCurrentUser(): UserDto {
  const user = useAppSelector((state) => state.session.user);
  if (!user) {
    throw new Error('useCurrentUser was called before sign-in');
  }
  return user;
}

export function useCompany(): CompanyDto {
  const company = useAppSelector((state) => state.session.company);
  if (!company) {
    throw new Error('useCompany was called before sign-in');
  }
  return company;
}
