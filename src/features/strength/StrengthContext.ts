import { createContext } from 'react';

import type { LocalDate } from '@/utils/dates';

import type { Strength } from './computeStrength';

interface StrengthContextValue {
  activeDates: readonly LocalDate[];
  strength: Strength;
}

export const StrengthContext = createContext<StrengthContextValue | null>(null);
