import type { PhraseGroups } from './matcher/notation';

export const SAFE_PHRASES: PhraseGroups = {
  Denials: ['not suicidal'],
};
