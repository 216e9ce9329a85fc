/** Fillers and intensifiers, skipped so that "I want to just, um, die" reads "I want to die". */
export const IGNORED_WORDS = `just|really|actually|literally|honestly|seriously|fucking|um|uh`;

/** Each standard spelling, with the one-word variants that are read as it. */
export const SPELLINGS: Readonly<Record<string, string>> = {
  'i am': 'im',
  'i have': 'ive',
  'can not': 'cant|cannot',
  'do not': 'dont',
  'want to': 'wanna',
  'going to': 'gonna',
};
