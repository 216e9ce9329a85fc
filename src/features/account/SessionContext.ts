import { createContext } from 'react';
import { useStore } from 'zustand';

import type { ApiClient, Profile } from '@/services/api';
import { useRequiredContext } from '@/utils/useRequiredContext';

import type { AuthStatus } from './AccountStore';
import type { SessionManager } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

/** `null` while signed out. */
export const ProfileContext = createContext<Profile | null>(null);

export function useSession(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** The signed-in user's profile. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useApi(): ApiClient {
  return useSession().api;
}

export function useAuthStatus(): AuthStatus {
  return useStore(useSession().state, (state) => state.authStatus);
}

export function useIsAppLockEnabled(): boolean {
  return useStore(useSession().state, (state) => state.isAppLockEnabled);
}

export function useHasValidToken(): boolean {
  return useAuthStatus() === 'valid';
}

export function useIsKeySaved(): boolean {
  return useStore(useSession().state, (state) => state.isKeySaved);
}

export function useIsExistingAccount(): boolean {
  return useStore(useSession().state, (state) => state.isExistingAccount);
}

export function useIsNameRefused(): boolean {
  return useStore(useSession().state, (state) => state.isNameRefused);
}
