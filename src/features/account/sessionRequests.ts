import {
  type ApiClient,
  type CredentialReplacement,
  hasErrorCode,
  type Session,
  type SessionRequest,
} from '@/services/api';
import type { Services } from '@/services/Services';

import { readCredential, readPendingCredential } from './credentialStorage';

/** A session, and the credential that the server accepted for it. */
export interface IssuedSession extends Session {
  credential: string;
}

export async function requestSession(
  api: ApiClient,
  { clock }: Services,
  request: Omit<SessionRequest, 'timeZone'>,
): Promise<IssuedSession> {
  const body: SessionRequest = { ...request, timeZone: clock.getTimeZone() };
  const { data } = await api.post<Session>('/auth/session', body);
  return { ...data, credential: request.credential };
}

/** Sends no `birthYear`, so it creates no account. Resolves to `null` for an unknown credential. */
export async function findSession(
  api: ApiClient,
  services: Services,
  credential: string | null,
): Promise<IssuedSession | null> {
  if (credential === null) return null;
  try {
    return await requestSession(api, services, { credential });
  } catch (error) {
    if (hasErrorCode(error, 'unknown_credential')) return null;
    throw error;
  }
}

/**
 * Whether a stored credential other than `credential` opens a journal. The iOS keychain outlives
 * an uninstall, and can then hold the only copy of that journal's key.
 */
export async function hasOtherValidCredential(
  api: ApiClient,
  services: Services,
  credential: string,
): Promise<boolean> {
  const storedCredentials = [await readCredential(services), await readPendingCredential(services)];
  for (const storedCredential of storedCredentials.filter((stored) => stored !== credential)) {
    const session = await findSession(api, services, storedCredential);
    if (session?.user.hasCompletedOnboarding) return true;
  }
  return false;
}

export async function requestReplacement(
  api: ApiClient,
  credential: string,
): Promise<IssuedSession> {
  const body: CredentialReplacement = { credential };
  const { data } = await api.put<Session>('/me/credential', body);
  return { ...data, credential };
}

/** Also resolves when an earlier request, whose response was lost, deleted the account. */
export async function requestDeletion(api: ApiClient): Promise<void> {
  try {
    await api.delete('/me');
  } catch (error) {
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
}
