import { ApiError } from './ApiError';

export const SIGN_IN_RETRY_MESSAGE = 'Please sign in again. Your words are safe on this phone.';

const STORAGE_FAILURE_MESSAGE =
  'This phone couldn’t save that. Free up some space, then try again.';

/**
 * Turns a failed request or local write into text for the user. `messagesByCode` holds the
 * caller's wording for the API error codes that it expects.
 */
export function describeError(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  if (!(error instanceof ApiError)) return STORAGE_FAILURE_MESSAGE;
  if (error.code === null)
    return 'We couldn’t reach Mossrose. Check your connection and try again.';
  const messages: Partial<Record<string, string>> = {
    invalid_token: SIGN_IN_RETRY_MESSAGE,
    rate_limited: 'That was a lot at once. Please try again in a little while.',
    ...messagesByCode,
  };
  return messages[error.code] ?? 'Something went wrong on our side. Please try again.';
}
