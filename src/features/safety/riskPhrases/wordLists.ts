/** Alternatives that several phrases share. A phrase names a list in braces: `{person}`. */
export const WORD_LISTS: Readonly<Record<string, string>> = {
  partner: `ex|partner|boyfriend|girlfriend|husband|wife|spouse|fiance|fiancee|fiancé|fiancée`,
  relative: `dad|father|stepdad|stepfather|mom|mum|mother|parents|brother|sister|uncle`,
  dependent: `baby|child|children|kid|kids|son|daughter|dog|cat`,
  person: `he|she|they|you|who|someone|man|guy|woman|roommate|{partner}|{relative}`,
  target: `him|her|them|my ex|my partner|my boyfriend|my girlfriend|my husband|my wife|
    his girlfriend|her boyfriend|his new|her new|their new|that bitch|that bastard|the guy|that guy|
    someone|somebody|people`,

  /** Subjects that "hit" or "choke" only as a figure of speech. */
  feeling: `it|it all|this|everything|reality|truth|life|grief|sadness|loneliness|pain|loss|guilt|
    anger|anxiety|panic|fear|depression|regret|shame|jealousy|silence|emptiness|nostalgia|feeling|
    feelings|emotions|memory|memories|thought|thoughts|realization|realisation|wave|waves|news|
    missing you|losing you|seeing you|words|song|lyrics|line|smell|photo|text|message|breakup|
    break up|heartbreak|divorce|tears|absence|weight|finality|exhaustion|sorrow|dread|ache`,

  /** Words between a subject and its verb. A bare "not" or "never" is absent on purpose. */
  auxiliary: `am|is|are|was|were|has|have|had|has been|have been|had been|would|will|did|does|do|
    used to|keep|keeps|kept|started|started to|starts|began|tried to|tries to|still|also|then|once|
    always|often|sometimes|almost|nearly|already|only|now|so|repeatedly|constantly|regularly|
    suddenly|physically|kind of|sort of|will not stop|would not stop|can not stop`,
  intent: `want to|going to|about to|ready to|need to|plan to|planning to|planning on|tempted to|
    urge to|urges to|will|might|should`,
  thinkingOf: `think about|think of|thinking about|thinking of|thinking a lot about|
    thought about|thought of|
    thoughts about|thoughts of|fantasize about|fantasise about|fantasizing about|fantasising about|
    considering|considered|contemplating|contemplated|imagining|picturing|dreaming of|
    fantasies about|on the verge of|feel like|felt like|close to`,

  sentenceEnd: `.`,
  /** A sentence end, or a word that starts the next clause in speech without punctuation. */
  clauseEnd: `{sentenceEnd}|i|and|but|or|because|so|it is|there is|no one|nothing|please|
    any more|any longer|again|tonight|today|now|right now|soon|already|sometimes|at all|he|she|they|
    maybe|lol|tbh|ngl|rn`,

  /** Every number in digits is read as 0. */
  number: `0|two|three|four|five|ten|twenty`,

  manner: `physically|sexually|emotionally|verbally|mentally|psychologically|financially|so|
    extremely|incredibly|pretty|super|more|being|toxic|controlling|violent|manipulative`,
  limb: `wrist|wrists|arm|arms|forearm|forearms|thigh|thighs|leg|legs|hip|hips|stomach|skin`,
  bodyPart: `face|head|mouth|jaw|eye|nose|ribs|stomach|belly|back|leg|legs|arm`,
  blade: `blade|blades|razor|razors|knife|scalpel|scissors|box cutter|boxcutter`,
  weapon: `gun|knife|pistol|rifle|shotgun|weapon|bat|baseball bat|hammer|crowbar|machete|axe`,
  pills: `pill|pills|tablets|meds|medication|painkillers|antidepressants|paracetamol|tylenol|
    ibuprofen|aspirin|xanax|benzos|insulin`,
  height: `bridge|roof|rooftop|building|cliff|balcony|ledge|overpass|car park|parking garage`,
  courtOrder: `restraining order|protective order|protection order|order of protection|
    non molestation order|intervention order`,
  object: `things|stuff|something|plate|glass|bottle|mug|cup|phone|chair|shoe|remote|lamp|book|
    keys|knife|pan|belt`,
  vehicle: `car|bus|truck|lorry|train|tube|subway|tram`,
};
