import type { PhraseGroups } from './matcher/notation';

export const VIOLENCE_PHRASES: PhraseGroups = {
  'Direct statements': ['i [am] (want|going) to kill (him|her|them|my ex)'],
};
