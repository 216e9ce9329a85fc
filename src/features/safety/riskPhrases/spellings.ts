/** Fillers and intensifiers, skipped so that "I want to just, um, die" reads "I want to die". */
export const IGNORED_WORDS = `just|jus|really|rly|actually|literally|honestly|seriously|genuinely|
  truly|simply|basically|totally|completely|absolutely|desperately|definitely|probably|finally|
  even|very|kinda|sorta|lowkey|like|fucking|fuckin|fcking|fking|fkn|freaking|damn|goddamn|
  um|umm|uh|uhh|er|erm`;

/** Spellings that would turn into another word ("odd", "sad", "sh") once punctuation is removed. */
export const PUNCTUATED_SPELLINGS: Readonly<Record<string, string>> = {
  " od'd": ' overdosed',
  "sa'd": 'sexually assaulted',
  'sh**': 'shit',
  'sh!t': 'shit',
};

/**
 * Each standard spelling, with the one-word variants that are read as it. Variants have no
 * apostrophe or asterisk, because both are removed first: "k*ll" arrives as "kll".
 */
export const SPELLINGS: Readonly<Record<string, string>> = {
  'i am': 'im',
  'i have': 'ive',
  'i will': 'ill',
  'i would': 'id',
  'i am going to': 'imma|ima',
  'i do not know': 'idk',
  'he is': 'hes',
  'he will': 'hell',
  'he would': 'hed',
  'she is': 'shes',
  'she will': 'shell',
  'she would': 'shed',
  'they are': 'theyre',
  'they have': 'theyve',
  'they will': 'theyll',
  'they would': 'theyd',
  'you are': 'youre',
  'you will': 'youll',
  'you would': 'youd',
  'it is': 'its',
  'life is': 'lifes',
  'there is': 'theres',
  'tonight is': 'tonights',
  'what is': 'whats',
  'can not': 'cant|cannot',
  'could not': 'couldnt',
  'did not': 'didnt',
  'do not': 'dont',
  'does not': 'doesnt',
  'had not': 'hadnt',
  'has not': 'hasnt',
  'have not': 'havent',
  'is not': 'isnt|aint',
  'should not': 'shouldnt',
  'was not': 'wasnt',
  'were not': 'werent',
  'will not': 'wont',
  'would not': 'wouldnt',
  'should have': 'shouldve',
  'would have': 'wouldve',
  'going to': 'gonna|finna',
  'trying to': 'tryna',
  'want to': 'wanna|wana',
  'any more': 'anymore',
  'every one': 'everyone|everybody',
  'no one': 'nobody|noone',
  'my self': 'myself|meself|mysef|myslef',
  'self harm': 'selfharm|selfharming|selfharmed',
  'sexually assaulted': 'saed',
  about: 'abt|bout',
  abuse: 'abse|abus3',
  anyone: 'anybody',
  boyfriend: 'bf',
  cut: 'cvt',
  cutting: 'cvtting|ctting',
  die: 'd1e',
  girlfriend: 'gf',
  kill: 'kll|k1ll|kil',
  overdosed: 'oded',
  overdosing: 'oding',
  rape: 'rpe|r4pe',
  raped: 'rped|r4ped',
  suicidal: 'sucidal|suicdal|suicidle|suicial|su1cidal|sewerslidal',
  suicide: 'sucide|suicde|suiside|suacide|su1cide|suic1de|su1c1de|sewerslide',
};
