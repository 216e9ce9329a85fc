import { defineCollection, type LocalDataStore } from '@/features/sync/LocalDataStore';
import type { UserData } from '@/features/sync/openUserData';
import { navigateTo } from '@/navigation/navigationRef';
import type { RiskCategory } from '@/services/api';

export interface RiskFlag {
  category: RiskCategory;
  /** Whether the Support sheet has opened for this flag. */
  isShown: boolean;
}

/** By entry id. Only the entry's boolean `riskFlag` syncs; the category stays on this phone. */
export const RISK_FLAGS = defineCollection<RiskFlag>('riskFlags');

export function openSupportForEntry(category: RiskCategory): void {
  navigateTo('Support', { category, savedMessage: 'Your entry is saved' });
}

/** Never rejects. A flag that cannot be stored for later is shown at once. */
export function storeRiskFlag(
  localData: LocalDataStore,
  entryId: string,
  flag: RiskFlag,
): Promise<void> {
  return localData.setItem(RISK_FLAGS, entryId, flag).catch(() => {
    if (!flag.isShown) openSupportForEntry(flag.category);
  });
}

/** Sets `riskFlag` on each flagged entry that lacks it, and drops the flags of deleted entries. */
export async function reconcileRiskFlags({ records, localData }: UserData): Promise<void> {
  for (const entryId of localData.getItems(RISK_FLAGS).keys()) {
    if (records.getRecord('deletion', entryId)) {
      await localData.removeItem(RISK_FLAGS, entryId);
    } else if (records.getRecord('entry', entryId)?.data.riskFlag === false) {
      await records.updateRecord('entry', entryId, ({ riskFlag }) =>
        riskFlag ? null : { riskFlag: true },
      );
    }
  }
}
