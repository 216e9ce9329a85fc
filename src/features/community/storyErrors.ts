import { useErrorToast } from '@/hooks/useErrorToast';

/** The explanations of the server's content check, for stories and display names. */
export const CONTENT_ERROR_MESSAGES: Partial<Record<string, string>> = {
  contains_phone_number:
    'That looks like it has a phone number in it. Please leave it out, so everyone stays safe.',
  contains_email_address:
    'That looks like it has an email address in it. Please leave it out, so everyone stays safe.',
  contains_link:
    'That looks like it has a link in it. Please leave it out, so everyone stays safe.',
  contains_slur: 'One of those words could hurt someone who reads it. Please choose another.',
};

export const STORY_ERROR_MESSAGES = {
  ...CONTENT_ERROR_MESSAGES,
  not_found: 'That story is no longer here.',
  own_story: 'That story is your own.',
  posting_suspended:
    'A moderator has paused sharing for your account. Your journal is still yours.',
  story_already_posted:
    'An earlier version of this was shared after all. Share again to post this one too.',
};

export function useStoryErrorToast(): (error: unknown) => void {
  return useErrorToast(STORY_ERROR_MESSAGES);
}
