import { API_LIMITS } from '@/services/api';
import { cleanText, validateLength } from '@/utils/text';

export const MAX_TEXT_LENGTH = API_LIMITS.EntryWrite.text.maxLength;

/** `true`, or the message to show below the text. */
export function validateEntry(text: string, hasMedia: boolean): true | string {
  if (!hasMedia && cleanText(text) === '') return 'Add a few words, a voice note or a photo first.';
  return validateLength(text, MAX_TEXT_LENGTH);
}
