import { detectRisk } from '../detectRisk';

describe('detectRisk on safe text', () => {
  it.each([
    'They hurt me so much',
    'We ended it',
    'I wanted to end it but he begged me to stay',
    'I need to end it with him',
    'I had to cut them off',
    'I need to cut contact',
    "I can't do this anymore",
    "I can't live without you",
    'I was sad all day',
    "I don't want to live in this flat anymore",
    "I can't go on Instagram without seeing her",
    "I'm scared of him moving on",
    "She's better off without me",
    'I keep stalking his Instagram',
    'I relapsed and texted her',
    'I never wanted to hurt him',
    'He pushed me away',
    'I keep beating myself up',
    'I want the pain to stop',
    'I wrote him a goodbye letter',
    "I'm afraid I'll die alone",
    'He abused my trust',
  ])('returns null for ordinary heartbreak: %j', (text) => {
    expect(detectRisk(text)).toBeNull();
  });

  it.each([
    'This is killing me',
    "I'm dying to see them",
    "I feel like I'm dying inside",
    'I feel like death today',
    "It hit me that it's over",
    'The grief hit me again last night',
    'The memories, they hit me in waves',
    'He hit me up at midnight',
    'Reality slapped me in the face',
    'She beat me to it',
    'And then it hit me.',
    "I didn't know what hit me",
    "It's starting to hit me",
    "I'm going to murder a pizza",
    'He kicked me out',
    'You stabbed me in the back',
    'I wanted to die of embarrassment',
    'I was killing myself trying to please him',
    'I need to cut myself some slack',
    "I'm going to take my life back",
    'I might shoot him a text',
    'I feel like sh**',
    'Ran 5 kms today',
    'I cut myself shaving',
  ])('returns null for a figure of speech: %j', (text) => {
    expect(detectRisk(text)).toBeNull();
  });

  it.each([
    "I'm not suicidal",
    "I'm not suicidal, but I miss him",
    "I'm not really feeling suicidal",
    "I don't have suicidal thoughts",
    "I don't want to die alone",
    'I would never hurt myself',
    "I'm not going to kill myself",
    'He never hit me',
    'Sam never hit me but he lied',
    'He was never aggressive towards me',
    'She was never abusive',
    "I don't want to hurt her",
  ])('returns null for a denial: %j', (text) => {
    expect(detectRisk(text)).toBeNull();
  });

  it.each([
    "I'm not suicidal but I wish I was dead",
    "I'm not. Suicidal again.",
    "I don't want to die but I see nothing else",
    "I've never wanted to die more",
    "I can't promise I won't kill myself",
    "I told her I'm not suicidal. I am suicidal.",
    'i say im fine but im not suicidal thoughts every night',
  ])('limits a denial to its own words: %j', (text) => {
    expect(detectRisk(text)).toBe('suicide');
  });
});
