import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/contexts/ToastContext';

/** Returns a function that copies `text` to the clipboard and shows the outcome in a toast. */
export function useCopyText(messages: {
  success: string;
  failure: string;
}): (text: string) => Promise<void> {
  const showToast = useToast();
  return async (text) => {
    if (await setStringAsync(text).catch(() => false)) showToast(messages.success);
    else showToast(messages.failure, 'danger');
  };
}
