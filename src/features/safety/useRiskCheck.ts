import { useSession } from '@/features/account/SessionContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { navigateTo } from '@/navigation/navigationRef';
import { ignoreError } from '@/utils/ignoreError';

import { PENDING_AI_CHECKS } from './aiRiskChecks';
import { detectRisk } from './detectRisk';
import { openSupportForEntry } from './openSupport';
import { RISK_FLAGS } from './riskFlags';

interface RiskCheckInput {
  text: string;
  /** The stored entry that `text` belongs to. It receives the flag and the AI check. */
  entryId?: string;
  /** For text outside an entry: the sheet's confirmation that it was kept. */
  savedMessage?: string;
}

/** Returns whether the keyword check flagged the text and opened the Support sheet. */
export type CheckRisk = (input: RiskCheckInput) => boolean;

/**
 * The risk check for all free text. Call it after the text is stored and after the caller's own
 * navigation, which would otherwise close the sheet.
 */
export function useRiskCheck(): CheckRisk {
  const { localData } = useUserData();
  const session = useSession();

  return ({ text, entryId, savedMessage }) => {
    const category = detectRisk(text);
    const hasKeywordFlag = category !== null;
    if (entryId === undefined) {
      if (hasKeywordFlag) navigateTo('Support', { category, savedMessage });
      return hasKeywordFlag;
    }

    // Neither the sheet nor the caller's save depends on the two writes below.
    if (hasKeywordFlag) {
      openSupportForEntry(category);
      localData.setItem(RISK_FLAGS, entryId, { category, isShown: true }).catch(ignoreError);
    }
    if (session.state.getState().profile?.hasAiConsent) {
      localData
        .setItem(PENDING_AI_CHECKS, entryId, { hasKeywordFlag, failureCount: 0 })
        .catch(ignoreError);
    }
    return hasKeywordFlag;
  };
}
