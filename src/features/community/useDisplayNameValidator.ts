import { useApi } from '@/features/account/SessionContext';
import { type DisplayNameCheckRequest, getErrorCode } from '@/services/api';
import { cleanText } from '@/utils/text';

import { CONTENT_ERROR_MESSAGES } from './storyErrors';

const CHECK_TIMEOUT_MS = 5000;

/**
 * Returns a react-hook-form validator that runs the server's content check. A name that cannot be
 * checked passes, and the server checks it when the profile syncs.
 */
export function useDisplayNameValidator(): (displayName: string) => Promise<true | string> {
  const api = useApi();
  return async (displayName) => {
    const request: DisplayNameCheckRequest = { displayName: cleanText(displayName) };
    if (request.displayName === '') return true;
    try {
      await api.post('/me/display-name-checks', request, { timeout: CHECK_TIMEOUT_MS });
      return true;
    } catch (error) {
      return CONTENT_ERROR_MESSAGES[getErrorCode(error) ?? ''] ?? true;
    }
  };
}
