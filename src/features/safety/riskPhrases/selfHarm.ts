import type { PhraseGroups } from './matcher/notation';

export const SELF_HARM_PHRASES: PhraseGroups = {
  'Direct statements': ['self (harm|harming)', '(cut|cutting|hurt|hurting) myself'],
};
