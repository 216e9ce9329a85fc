import type { PhraseGroups } from './matcher/notation';

export const ABUSE_PHRASES: PhraseGroups = {
  'Direct statements': ['{person} (hit|hits|choked|abused) me', '(raped|abusive)'],
};
