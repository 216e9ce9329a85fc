import type { PhraseGroups } from './matcher/notation';

export const SUICIDE_PHRASES: PhraseGroups = {
  'Direct statements': ['(suicide|suicidal)', '(kill|killing) myself', 'want to die', '(end|ending) (my life|it all)', 'better off dead'],
};
