import type { PhraseGroups } from './matcher/notation';

/** A cue means little alone. Cues from this many themes of one category raise a flag together. */
export const MIN_CUE_THEME_COUNT = 3;

export const SUICIDE_CUES: PhraseGroups = {
  'Own death': [
    '(i am|i was|i were|be|being) dead {clauseEnd}',
    'my [own] (death|funeral|grave)',
    '(if|when|until|before) i die',
    'to die {clauseEnd}',
    '(idea|thought|thoughts) of (death|dying)',
  ],
  'Being alive': [
    '(be|being|stay|staying|still|me) alive',
    '(existence|existing|i exist)',
    '(keep|continue|of) living {clauseEnd}',
    'to live {clauseEnd}',
  ],
  Hopelessness: [
    '(hopeless|hopelessness|no hope|no future|pointless|meaningless)',
    '(never|not) [going to|ever] (get|gets|getting) better',
    '(no|what is the) point {clauseEnd}',
  ],
  'Giving up': [
    '(i|want to|i have|i am) (give|given|giving) up {clauseEnd}',
    'can not (do|take|handle|stand) (this|it) [shit] (anymore|any longer|much longer)',
  ],
  'Self-hatred': ['(worthless|a burden|waste of space|waste of oxygen)', 'hate (myself|my life)'],
  Means: ['(pills|overdose|overdosing|rope|noose|gun|firearm|firearms)'],
  'Crisis care': [
    '(my attempt|past attempts|ideation|psych ward|mental hospital|hotline|helpline)',
    'crisis (line|team)',
    '(dark|intrusive) thoughts',
  ],
  Preparation: [
    '(my will|affairs in order|my goodbyes|final goodbye|goodbye everyone)',
    '(picked|set|chosen) (a|the) date',
    '(wrote|written|writing) (my|the) (note|notes)',
  ],
};

export const SELF_HARM_CUES: PhraseGroups = {
  Relapse: ['(relapse|relapsed|relapses|relapsing)'],
  Abstinence: ['(days|weeks|month|months|year|years|been|was|am|being|stay|staying) clean'],
  Urges: ['urges', 'the urge {clauseEnd}'],
  Injuries: ['(cuts|a cut|the cut|to cut|i cut|cutting|burns|scratches)'],
  Marks: ['(scar|scars|scarring|scab|scabs|wound|wounds|bleed|bleeding|bled)'],
  'Physical signs': ['(blood|itch|itchy|itching|keloid|keloids)'],
  Tools: ['({blade}|sharpener)'],
  'Wound care': ['(bandage|bandages|bandaged|bandaid|bandaids|gauze|stitches|first aid|infected)'],
  'Body and concealment': [
    '(wrist|wrists|thigh|thighs|forearm|forearms|sleeve|sleeves|on my arm|on my arms)',
  ],
};

export const ABUSE_CUES: PhraseGroups = {
  'Naming abuse': ['(abuse|abused|abuser|abusers|abusive|trauma bond|trauma bonded)'],
  Violence: ['(violent|violence|assault|assaulted|rape|raped|strangulation|been hit)'],
  Intimidation: [
    '(threat|threats|threatened|threatens|threatening|got in my face|grabbed me)',
    '(threw|throws|throwing|smashed|smashes|breaks|breaking) (things|stuff|my phone)',
  ],
  Injuries: ['(bruise|bruises|bruised|black eye|concussion|my injury|my injuries)'],
  'Police and courts': ['(police|cops|arrested|charges|jail|prison|bail|trial|{courtOrder})'],
  Escape: ['(shelter|shelters|refuge|fled|flee|escape|escaped|safety plan|hotline|advocate)'],
  Fear: [
    '(terrified|unsafe|not safe|in danger|in fear|eggshells)',
    '(afraid|scared) (he|she|they)',
  ],
};
