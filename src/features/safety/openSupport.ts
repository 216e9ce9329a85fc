import { navigateTo } from '@/navigation/navigationRef';

import type { RiskCategory } from './detectRisk';

export function openSupportForEntry(category: RiskCategory): void {
  navigateTo('Support', { category, savedMessage: 'Your entry is saved' });
}
