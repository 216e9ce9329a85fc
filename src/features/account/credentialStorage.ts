import type { Services } from '@/services/Services';

import { generateCredential } from './credential';

export const CREDENTIAL_KEY = 'credential';
export const PENDING_CREDENTIAL_KEY = 'pendingCredential';

export function readCredential({ secureStorage }: Services): Promise<string | null> {
  return secureStorage.getItem(CREDENTIAL_KEY);
}

/**
 * The replacement that the server has not confirmed. It is kept after a failure, because a request
 * that timed out can still commit, and it would then be the account's only key.
 */
export async function readPendingCredential(services: Services): Promise<string | null> {
  const pendingCredential = await services.secureStorage.getItem(PENDING_CREDENTIAL_KEY);
  return pendingCredential === (await readCredential(services)) ? null : pendingCredential;
}

export async function writeCredential(services: Services, credential: string): Promise<void> {
  if (credential === (await readCredential(services))) return;
  await services.secureStorage.setItem(CREDENTIAL_KEY, credential);
  await services.secureStorage.removeItem(PENDING_CREDENTIAL_KEY);
}

/** Call it before the request, so that a retry after a lost response finds the same account. */
export async function ensureCredential(services: Services): Promise<string> {
  const credential = (await readCredential(services)) ?? generateCredential();
  await writeCredential(services, credential);
  return credential;
}

/** Call it before the request. A retry reuses the replacement, which the server may already have. */
export async function ensurePendingCredential(services: Services): Promise<string> {
  const credential = (await readPendingCredential(services)) ?? generateCredential();
  await services.secureStorage.setItem(PENDING_CREDENTIAL_KEY, credential);
  return credential;
}
