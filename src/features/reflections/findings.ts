import type { ReflectionQuote } from '@/services/api';

export type FindingLabel = ReflectionQuote['label'];

/** `field` names the reflection's list of labels, and `color` their theme token. */
export const FINDING_GROUPS = [
  { field: 'defenses', name: 'Defenses', title: 'How you protected yourself', color: 'defense' },
  {
    field: 'anxietySignals',
    name: 'Anxiety signals',
    title: 'Signs of anxiety',
    color: 'anxietySignal',
  },
  { field: 'strengths', name: 'Strengths', title: 'Your strength', color: 'strength' },
] as const;

export const FINDING_EXPLANATIONS: Record<FindingLabel, string> = {
  overthinking:
    'Going over it again and again, in search of an answer. It can feel like control, but it rarely brings relief.',
  numbing:
    'Turning feelings down, or staying too busy to hear them. It gives you a rest, and it can mute the good ones too.',
  'acting fine':
    'Showing a steady face while you hurt. It gets you through the day, and it can keep comfort at a distance.',
  romanticizing:
    'Remembering the best parts and losing sight of the rest. It keeps them close, and can make the loss feel larger.',
  dismissing:
    'Telling yourself it shouldn’t matter this much. It shrinks the pain for a while, but what you lost still counts.',
  'self-attack':
    'Turning the hurt on yourself. Blame can feel easier than having had no say, but it isn’t the whole story.',
  'tight chest':
    'Stress can tense the muscles around your ribs. If it is severe, new or won’t pass, get medical help right away.',
  'racing heart':
    'Your body can treat a loss like an alarm. Slow breaths may help. If it keeps happening, check with a doctor.',
  'short breath':
    'Worry can make breathing quick and shallow. If it is severe or won’t pass, get medical help right away.',
  'upset stomach':
    'Worry often lands in the stomach. Small, plain meals and sips of water may be easier for now.',
  restlessness:
    'Your body is ready to act, with nothing to act on. A short walk can give that energy somewhere to go.',
  'foggy mind':
    'Grief takes up a lot of attention, which leaves less for everything else. One thing at a time is enough.',
  'trouble sleeping':
    'A mind on alert finds it hard to switch off. Lying quietly in the dark still counts as rest.',
  'naming feelings': 'You put a feeling into words. That often makes it a little easier to carry.',
  'self-kindness':
    'You spoke to yourself the way you might to a friend. That voice gets easier to find with practice.',
  'reaching out': 'You let someone else be with you in this. It was never meant to be held alone.',
  'keeping a boundary': 'You protected the space you need, even with a pull the other way.',
  'caring for yourself':
    'You gave your body something it needed. Ordinary care counts for a lot right now.',
  'looking ahead': 'You pictured something that is still to come. Hope can start that small.',
};
