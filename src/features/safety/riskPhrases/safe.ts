import type { PhraseGroups } from './matcher/notation';

/** A safe phrase cancels only a risk phrase whose last word it contains. */
export const SAFE_PHRASES: PhraseGroups = {
  Denials: [
    '(not|never|no longer) [been|feel|feeling|felt|at all|currently] suicidal',
    '(no|not have|not having|not had|never had) [any] (suicidal thoughts|thoughts of suicide|thoughts of self harm)',
    '(do not|did not|never|no longer|not that i) (want|wanted) to die',
    'not ready to die',
    '(would never|will never|would not|will not|have never|not going to|never going to|do not want to|no plans to|no urge to) (kill myself|hurt myself|harm myself|cut myself|end my life|end it all|take my life|take my own life|self harm|self harmed|commit suicide|kms)',
    '(am not|have never|i never|i do not) {thinkingOf} (suicide|self harm|killing myself|hurting myself|ending my life)',
    '(not|never) [been|physically|emotionally|verbally|an|in an] abusive [relationship|to me]',
    '(never|did not|would not|has not) [once|ever] (abused|abuse|punched|slapped|shoved|choked|physically hurt) me',
    '(would never|will never|not going to) take my life {clauseEnd}',
    'not want (it all|everything) to (end|be over)',
  ],

  'Figures of speech about dying': [
    '(career|social|political|financial|emotional) suicide',
    'suicide (squad|mission|bomber)',
    '(die|died) (of|from|with) (embarrassment|boredom|cringe|laughter|old age)',
    'die (laughing|on this hill|on that hill|happy|old)',
    '(was|been|nearly|i) (killing|killed) myself (laughing|trying to|at the gym|working|to please)',
    '(shoot|shooting) myself in the foot',
    '(drown|drowning) myself in (work|ice cream|music|wine|tv|self pity)',
    '(take|taking) my life (back|in a new|in a different|into my own hands|one day at a time)',
    '({number}|few|many|hundreds of|thousands of) kms',
    '(feel like|felt like) death [{clauseEnd}|all|every]',
    '(end|ending) (it all|everything) (between us|with him|with her|with them)',
    '(overdose|overdosed|overdosing) on (ice cream|chocolate|sugar|coffee|sad songs|tv)',
    '(he|she|they|you) (would|could|wanted to|decided to|chose to) end it all',
  ],

  'Figures of speech about harm': [
    '{feeling} [{auxiliary}|they] [{auxiliary}] (hit|hits|hitting|punched|punches|slapped|smacked|choked|chokes|choking|strangling|stalks) me [again|twice|last night|when he|when she|across the face]',
    '(hit|hits|hitting|choked|chokes) me up',
    '(hit|hits) me with (the news|the truth|a text|a question|divorce papers|the whole|the classic)',
    'they hit me (all at once|in waves|out of nowhere|like a wave|like a truck|like a ton|hardest)',
    '(beat|beats) me (to it|to the punch|at chess|at cards|at tennis|at scrabble|at monopoly|at mario kart|at my own game)',
    'struck me as',
    '(kick|kicked|kicks|kicking) me (out|to the curb|when i was down|when i am down)',
    '(shoved|shoves) me (aside|away|out of his life|out of her life|out of their life)',
    'stabbed me in the (back|heart)',
    '(cut|cutting) myself (off|some slack|a break|loose|free|short|out of his|out of her|out of their|out of the|a slice|a piece|bangs)',
    '(burn|burned|burnt|burning) myself out',
    '(hurt|hurting) myself [more] by (checking|looking|reading|rereading|staying|hoping|texting|going back|holding on|waiting|stalking|scrolling)',
    'only hurting myself',
    'shoot ({target}|you) (a|an|one) [quick|last] (text|message|email|dm)',
    'kill ({target}|you) with kindness',
    '(hurt|hurting) her feelings',
    'kicked me off ... (netflix|spotify|account|plan)',
    'hurt me emotionally',
    'shoot me (a|an) [quick] (text|message|email|dm)',
    'a shelter (to adopt|to volunteer|and adopted)',
    '(stalking|stalks|stalked) me on (instagram|insta|facebook|tiktok|linkedin)',
    'hurt {target} (emotionally|by leaving|by saying|by telling)',
    '(came|comes|came back|comes back|came on|crept up|creeps up|snuck up|sneaks up|nowhere) and (hit|hits) me',
    'hurt {target} (like he|like she|like they|the way he|the way she|the way they) hurt me',
  ],

  Accidents: [
    'accidentally (cut|hurt|burned|burnt|hit) (myself|my arm|my leg)',
    '(cut|hurt|burned|burnt) (myself|my arm|my leg) [while] (shaving|cooking|chopping|making|running|lifting|by accident|accidentally|at the gym|on the stove|on the oven)',
  ],

  'Another person’s history': [
    '(his|her|their) (suicide attempt|suicidal thoughts|suicidal tendencies)',
    '(his|her|their) ... (depression|anxiety|history of) [and] (suicide|suicidal|suicidal thoughts|self harm)',
    '{person} [{auxiliary}] (threatened|threatens|threatening) suicide',
    '(the|his|her|their) suicide (threat|threats)',
    '(he|she) (is|was|has been|committed|attempted|died by) (suicide|suicidal)',
    '(his|her|their) (suicide|abusive ex|abusive relationship|self harm)',
  ],
};
