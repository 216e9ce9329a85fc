import { useSession } from '@/features/account/SessionContext';
import { useUserData } from '@/features/sync/UserDataContext';
import { navigateTo } from '@/navigation/navigationRef';
import { ignoreError } from '@/utils/ignoreError';

import { PENDING_AI_CHECKS } from './aiRiskChecks';
import { detectRisk } from './detectRisk';
import { openSupportForEntry, storeRiskFlag } from './riskFlags';

interface RiskCheckInput {
  text: string;
  /** The stored entry that `text` belongs to. It receives the flag and the AI check. */
  entryId?: string;
  /** For text that reached an entry in the background: the sheet waits while the user writes. */
  isLate?: boolean;
  /** For text outside an entry: the sheet's confirmation that it was kept. */
  savedMessage?: string;
}

/** Returns whether the keyword check flagged the text. */
export type CheckRisk = (input: RiskCheckInput) => boolean;

/**
 * The risk check for all free text. Call it after the text is stored and after the caller's own
 * navigation, which would otherwise close the Support sheet.
 */
export function useRiskCheck(): CheckRisk {
  const { localData } = useUserData();
  const session = useSession();

  return ({ text, entryId, isLate = false, savedMessage }) => {
    const category = detectRisk(text);
    const hasKeywordFlag = category !== null;
    if (entryId === undefined) {
      if (hasKeywordFlag) navigateTo('Support', { category, savedMessage });
      return hasKeywordFlag;
    }

    if (hasKeywordFlag) {
      if (!isLate) openSupportForEntry(category);
      void storeRiskFlag(localData, entryId, { category, isShown: !isLate });
    }
    if (session.state.getState().profile?.hasAiConsent) {
      // After a failed write the keyword result stands.
      localData
        .setItem(PENDING_AI_CHECKS, entryId, { hasKeywordFlag, failureCount: 0 })
        .catch(ignoreError);
    }
    return hasKeywordFlag;
  };
}
