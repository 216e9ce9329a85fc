import type { LocalDate } from '@/utils/dates';
import { useRequiredContext } from '@/utils/useRequiredContext';

import type { Strength } from './computeStrength';
import { StrengthContext } from './StrengthContext';

/** The distinct days with a check-in or an entry. A deleted entry keeps its day. */
export function useActiveDates(): readonly LocalDate[] {
  return useRequiredContext(StrengthContext, 'StrengthContext').activeDates;
}

export function useStrength(): Strength {
  return useRequiredContext(StrengthContext, 'StrengthContext').strength;
}
