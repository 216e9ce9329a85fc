import type { PhraseGroups } from './matcher/notation';

export const SELF_HARM_PHRASES: PhraseGroups = {
  'Naming self-harm, slang included': [
    'self (harm|harms|harmed|harming|harmer|injury|injure|injuring|mutilation|mutilate)',
    '(sh|s h|shing|nssi|styro|styros)',
    '(hit|cut to|reached) [the] (beans|dermis|fascia)',
  ],

  'Hurting oneself': [
    '(hurt|hurting|harm|harmed|harming|injure|injuring|mutilate|mutilating) myself',
    '(burn|burned|burnt|burning|stab|stabbed|stabbing|starve|starved|starving) myself',
    '(hit|hitting|punch|punched|punching|slapped|slapping|biting|scratching|bruising) myself',
    '(scratch|scratched|bit|bite|pinch|pinched|bruise|bruised) myself (until|till|on purpose)',
    '(burn|burned|burnt|burning|hurt|scratched) my ({limb}|hand) ... (on purpose|lighter|cigarette)',
    '(scratch|scratched|scratching|clawed|picked) ... (until|till) (i|it|they) (bleed|bleeds|bled)',
    '(make|made|making|watch|watching|see) myself bleed',
    '(want|need|deserve) to (bleed|see blood|see my blood|see the blood)',
    '(dig|dug|digging) my (nails|fingernails) into my {limb}',
    '(banged|smash|smashed|slam|slammed|hit|hitting) my head (against|into) (a|the) wall',
    '(cigarette|cigarettes) [out] on (my|myself)',
    '(want|need) [to feel|the] physical pain',
    '(until|till) my (knuckles|{limb}) (bled|bleed|bleeds)',
  ],

  Cutting: [
    '(cut|cutting|slice|sliced|slicing|carve|carved|carving) [into] myself',
    '(cut|cutting|slice|sliced|slicing|slashed) [up|into|open] my [own|left|right|upper] {limb}',
    '(carve|carved|carving|burned|burnt|burning) ... (into|in|on) (myself|my arm|my thigh|my leg|my wrist)',
    'i [{auxiliary}|{intent}] (carve|carved|carving) ... my skin',
    '(urge to|urges to|tempted to|trying not to|used to) cut ({clauseEnd}|is|are|when|came)',
    '({intent}|wanted to|wanting to) cut {clauseEnd}',
    'i [{auxiliary}] (cut|cutting) ({clauseEnd}|last night|yesterday|when|to feel|to cope|for the first time)',
    '({thinkingOf}|start|started|stop|stopped|quit|back to|been|miss|from|into|love|loved|addicted to) cutting ({clauseEnd}|when|for|since|at)',
    'i [{auxiliary}|{intent}] (cut|cutting) (deep|deeper|too deep)',
    '(i|{intent}|{thinkingOf}) (take|took|taking|hold|held|press|pressed|put) (a|the|my) ({blade}|lighter) (to|against|on|into) my {limb}',
    '(blade|razor) (across|against|on|to|into) my {limb}',
    '(hid|hide|hiding|found|took|threw away|threw out|reach for|reached for|got out) my (blade|blades)',
    '(cut|cutting) again {clauseEnd}',
    '(staring at|stare at|stared at|keep looking at|holding) (a|the|my) (blade|blades|razor|razors|knife)',
    'i [have] cut [around|about] {number} times',
  ],

  'Wounds and relapse': [
    '(my|fresh|new|healed|shallow|made some) cuts',
    '(cuts|burn marks) (on|all over|across|are on) my [left|right|upper] {limb}',
    '(hide|hiding|cover|covering) (my|the) (cuts|burns)',
    'scars (on|all over) my (wrist|wrists|arms|thigh|thighs|forearm|forearms)',
    'sleeves ... (scars|cuts)',
    '(relapse|relapsed|relapsing) ... ({blade}|cuts|bleeding|scars|stitches)',
    '(saw|seen|noticed|hide|hiding|cover|covering|asked about) my scars',
    '(cut|cuts) (is|are|was|were) (gaping|not deep enough)',
    '(days|weeks|months|year|years) clean ... (relapse|relapsed|urge|urges)',
    '(relapse|relapsed) ... (days|weeks|months|year|years) clean',
  ],
};
