import type { SessionManager } from '@/features/account/SessionManager';
import { defineCollection } from '@/features/sync/LocalDataStore';
import type { UserData } from '@/features/sync/openUserData';
import { getOverflowTranscript } from '@/features/voice/transcripts';
import {
  API_ENUMS,
  hasErrorCode,
  isRejection,
  LANGUAGE_MODEL_TIMEOUT_MS,
  type RiskCategory,
  type RiskRequest,
  type RiskResult,
} from '@/services/api';

import { RISK_FLAGS, storeRiskFlag } from './riskFlags';

export const MAX_ATTEMPT_COUNT = 3;

interface PendingCheck {
  /** Whether the keyword check opened the Support sheet for the same save. */
  hasKeywordFlag: boolean;
  failureCount: number;
}

/** The entries that await the AI check, by id. */
export const PENDING_AI_CHECKS = defineCollection<PendingCheck>('pendingAiRiskChecks');

interface AiCheckDependencies {
  session: SessionManager;
  userData: UserData;
}

/** Resolves to `null`, without a request, when the entry has no text or consent is withdrawn. */
async function requestCategory(
  { session, userData }: AiCheckDependencies,
  entryId: string,
): Promise<RiskCategory | null> {
  const entry = userData.records.getRecord('entry', entryId)?.data;
  const text = entry && [entry.text, getOverflowTranscript(entry)].filter(Boolean).join('\n\n');
  if (!text || !session.state.getState().profile?.hasAiConsent) return null;
  const body: RiskRequest = { text };
  const { data } = await session.api.post<Partial<RiskResult> | null>('/risk', body, {
    timeout: LANGUAGE_MODEL_TIMEOUT_MS,
  });
  return API_ENUMS.RiskCategory.find((category) => category === data?.category) ?? null;
}

async function runCheck(dependencies: AiCheckDependencies, entryId: string): Promise<void> {
  const { session, userData } = dependencies;
  const category = await requestCategory(dependencies, entryId).catch(async (error: unknown) => {
    if (!hasErrorCode(error, 'ai_consent_required')) throw error;
    // Consent that was given offline has not reached the server, or another phone withdrew it.
    await session.refreshProfile();
    return requestCategory(dependencies, entryId);
  });

  const { records, localData } = userData;
  if (category === null || !records.getRecord('entry', entryId)) return;
  // Read after the request, during which an edit may have opened the sheet.
  const isShown = localData.getItems(PENDING_AI_CHECKS).get(entryId)?.hasKeywordFlag ?? false;
  const storedFlag = localData.getItems(RISK_FLAGS).get(entryId);
  if (storedFlag && (isShown || storedFlag.category === category)) return;
  await storeRiskFlag(localData, entryId, { category, isShown });
}

/**
 * Attempts each pending check once. It rejects when the API is unreachable, which leaves the
 * remaining checks pending and counts as no attempt.
 */
export async function runPendingAiChecks(
  dependencies: AiCheckDependencies,
  { includeFailed }: { includeFailed: boolean },
): Promise<void> {
  const { localData } = dependencies.userData;
  // Newest first, so that a backlog does not delay the entry that was just saved.
  for (const [entryId, check] of [...localData.getItems(PENDING_AI_CHECKS)].reverse()) {
    if (check.failureCount > 0 && !includeFailed) continue;
    const failureCount = check.failureCount + 1;
    let shouldRetry = false;
    try {
      await runCheck(dependencies, entryId);
    } catch (error) {
      const isModelFailure = hasErrorCode(error, 'language_model_unavailable');
      if (!isModelFailure && !isRejection(error)) throw error;
      shouldRetry = isModelFailure && failureCount < MAX_ATTEMPT_COUNT;
    }
    // An edit during the request has queued a check of the new text.
    if (localData.getItems(PENDING_AI_CHECKS).get(entryId) !== check) continue;
    if (shouldRetry)
      await localData.setItem(PENDING_AI_CHECKS, entryId, { ...check, failureCount });
    else await localData.removeItem(PENDING_AI_CHECKS, entryId);
  }
}
