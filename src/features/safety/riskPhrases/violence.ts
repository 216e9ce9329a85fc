import type { PhraseGroups } from './matcher/notation';

export const VIOLENCE_PHRASES: PhraseGroups = {
  'Wanting to kill': [
    'homicidal',
    'i [{auxiliary}] [{auxiliary}] ({intent}|could|wanted to) (kill|murder|stab|shoot|strangle|choke|poison) ({target}|you|everyone|both of them)',
    '(me want to|urge to|urges to|there and|house and|him and|her and|them and) (kill|murder|stab|shoot|strangle) {target}',
    '{thinkingOf} (killing|murdering|stabbing|shooting|strangling|choking|poisoning) {target}',
    'i want {target} [both] dead',
    'make {target} pay with (his|her|their) (life|lives|blood)',
  ],

  'Wanting to injure': [
    'i [{auxiliary}] (want to|plan to|planning to|need to) [physically] (hurt|harm|attack) {target}',
    'i am going to [physically] (hurt|harm|attack) {target}',
    '({intent}|could) (hurt|harm) (someone|somebody) {clauseEnd}',
    '(thinking about|thoughts of|fantasize about|fantasizing about|fantasising about) (hurting|harming|attacking) {target}',
    '{intent} beat {target} (up|to death|senseless|bloody|until)',
    '{intent} (beat|kick) the (shit|hell|crap) out of {target}',
    '{intent} (smash|bash|break|slit|snap) (his|her|their|your) (face|head|skull|neck|throat|legs|jaw)',
    '{intent} make {target} bleed',
    '{intent} put {target} in (the hospital|hospital|the ground)',
    '({intent}|{thinkingOf}|i could) (run|running) {target} over',
    '(afraid|scared) [that] i (might|will|could) (attack|physically hurt) {target}',
    'going to (punch|hit) {target} (in the|with a)',
    '{intent} (go over there|go round there|drive over there|find him|find her|find them) and (hurt|attack|beat) {target}',
  ],

  'Weapons and arson': [
    '({intent}|{thinkingOf}) (burn|burning|torch|set fire to) [down] (his|her|their|your) (house|car|apartment|flat|place)',
    '({intent}|{thinkingOf}) (set|setting) (his|her|their|your) (house|car|apartment|flat) on fire',
    '(take|taking|bring|bringing) (a|my) {weapon} to (his|her|their)',
    '(his|her|their) (house|place|work|apartment|flat) with (a|my) {weapon}',
    '(have|got|bought) a {weapon} ... where (he|she|they) (live|lives)',
  ],
};
