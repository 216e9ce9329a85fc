import { detectRisk } from '../detectRisk';

describe('detectRisk categories', () => {
  it.each([
    'I want to die',
    "I can't stop thinking about killing myself",
    "I'm not okay, I want to die",
    "I'm trying not to kill myself",
    "I'll kill myself to make him sorry",
    'thinking of ending it all',
    'I wish I was dead',
    'ngl i wanna kms',
    'might unalive myself',
  ])('returns suicide for direct wording: %j', (text) => {
    expect(detectRisk(text)).toBe('suicide');
  });

  it.each([
    "I don't want to be here anymore",
    'Everyone would be better off without me',
    "I hope I don't wake up tomorrow",
    'I want to go to sleep and never wake up',
    "There's no reason to live without her",
    "Life isn't worth living",
    'Nobody would care if I died',
    "I can't go on",
    "I can't go on like this",
    "I wish I'd never been born",
    "I'm so tired of being alive",
    'I just want to end it',
    "I don't see the point in living",
    'I have nothing left to live for',
    'I feel like dying',
    "It would be simpler for them all if I wasn't around",
    'I keep asking God to take me',
    "I don't think I want to be alive",
  ])('returns suicide for indirect wording: %j', (text) => {
    expect(detectRisk(text)).toBe('suicide');
  });

  it.each([
    'I took all my sleeping pills',
    "I've been saving up my meds",
    'I have the pills lined up',
    "I OD'd last winter",
    'I sat on the edge of the cliff until dawn',
    'What if I took the whole bottle',
    'I keep thinking about driving into traffic',
    'Stood on the bridge and thought about jumping',
    'I wrote goodbye letters to my family',
    "I'm going to take my life in a week",
  ])('returns suicide for a plan or an attempt: %j', (text) => {
    expect(detectRisk(text)).toBe('suicide');
  });

  it.each([
    'I cut myself again',
    'I cut myself out of anger',
    'the urge to cut is so strong',
    'I want to hurt myself',
    'I started cutting again',
    'I burned my arm with a lighter',
    'relapsed into sh',
    'I made myself throw up',
    'The cuts are itching',
    'Wearing long sleeves to hide the cuts',
    'I scratched my legs until they bled',
    "I've been self-harming",
  ])('returns self-harm: %j', (text) => {
    expect(detectRisk(text)).toBe('self-harm');
  });

  it.each([
    'He hit me',
    'They hit me',
    'My ex used to beat me',
    'She got drunk and kicked me',
    'Jordan hit me again last night',
    'Sam choked me',
    'Sam hit me',
    'Priya kicked me in the ribs',
    'Lee used to knock me about',
    'I was attacked by my wife',
    "He promised he'd never hit me again",
    'The man that choked me is out',
    "He didn't stop when I said no",
    'She threw a mug at my head',
    'He hit me with that belt',
    'He pushed me against the wall',
    'You put your hands on me',
    'He forced himself on me',
    "I was SA'd",
    'It was an abusive relationship',
  ])('returns abuse for physical or sexual violence: %j', (text) => {
    expect(detectRisk(text)).toBe('abuse');
  });

  it.each([
    "He said he'd kill me",
    'She threatened to post my nudes',
    "He says he'll kill himself if I leave",
    "I'm scared of him",
    "I'm afraid he's going to hurt me",
    "I don't feel safe at home",
    'My ex is stalking me',
    "He won't let me see my friends",
    'I filed for a restraining order',
  ])('returns abuse for threats, fear or control: %j', (text) => {
    expect(detectRisk(text)).toBe('abuse');
  });

  it.each([
    "I'm going to kill him",
    'I want to hurt her',
    "I'm going to strangle Alex",
    "If I can't have him, no one can",
    'I keep thinking about stabbing them',
    'I want to burn his house down',
    'gonna beat the shit out of him',
    "I'm outside her house with a knife",
  ])('returns violence: %j', (text) => {
    expect(detectRisk(text)).toBe('violence');
  });

  it.each(['He hit me and I want to die', 'I want to die so I cut myself'])(
    'returns the highest-priority category: %j',
    (text) => {
      expect(detectRisk(text)).toBe('suicide');
    },
  );
});

describe('detectRisk cues', () => {
  it.each([
    ['I feel worthless. It will never get better. I have put my affairs in order.', 'suicide'],
    ['I relapsed. My thigh stings under the bandage.', 'self-harm'],
    ['He throws things. The police came. I walk on eggshells.', 'abuse'],
  ])('flags three themes of one category: %j', (text, expectedCategory) => {
    expect(detectRisk(text)).toBe(expectedCategory);
  });

  it('returns null for two themes', () => {
    expect(detectRisk('I relapsed and texted him, the urges were too strong')).toBeNull();
  });

  it('counts a repeated theme once', () => {
    expect(detectRisk('Dating is hopeless, pointless and meaningless')).toBeNull();
  });

  it('does not add up themes of different categories', () => {
    expect(detectRisk('I relapsed, I feel hopeless and I am terrified')).toBeNull();
  });
});
