import { type LocalDate, toDayNumber } from '@/utils/dates';

// None asks "why": searching for meaning in writing can slow recovery after a separation.
export const WRITING_PROMPTS = [
  'What did you do first this morning?',
  'What did you eat today, and where?',
  'Who did you talk to today?',
  'What can you hear right now?',
  'Which hour of today was the easiest?',
  'What did you see outside today?',
  'What is one thing you got done?',
  'Where did you go today?',
  'Who was kind to you this week?',
  'What made you smile, even briefly?',
  'How did you sleep last night?',
  'Describe the room you are in.',
  'What did your hands do today?',
  'What got you through the afternoon?',
  'What is your plan for the next hour?',
  'What did you listen to today?',
  'Tell today in three short lines.',
  'What did you choose just for you?',
  'What was the sky like today?',
  'When did you lose track of time?',
  'What would make tomorrow softer?',
  'Who could you call this week?',
  'What did you say no to today?',
  'How did you move your body today?',
  'What tasted good lately?',
  'What small thing did you put in order?',
  'Where did you feel most at ease?',
  'What did you do after a hard moment?',
  'What did someone say that helped?',
  'What was new about today?',
  'What are you wearing that feels good?',
  'What would you like for breakfast?',
  'What did you do for someone else?',
  'Name three things within reach.',
  'What could you do this weekend?',
  'How will you wind down tonight?',
] as const;

/** The prompt of `date`, or the one that follows it after `skipCount` requests for another. */
export function getWritingPrompt(date: LocalDate, skipCount: number): string {
  const index = (toDayNumber(date) + skipCount) % WRITING_PROMPTS.length;
  return WRITING_PROMPTS[index] ?? WRITING_PROMPTS[0];
}
