import { useState } from 'react';

import { useUserData } from '@/features/sync/UserDataContext';

import { getUnsentMessage, storeUnsentMessage } from './unsentMessage';

export interface UnsentMessageState {
  text: string;
  /** Whether the screen opened with a message from an earlier visit. */
  isRestored: boolean;
  /** The rejection of the latest write, or `null`. */
  storageError: unknown;
  changeText: (text: string) => void;
}

/** The message being written. Every change is stored at once, so even a crash loses none of it. */
export function useUnsentMessage(): UnsentMessageState {
  const { localData } = useUserData();
  const [text, setText] = useState(() => getUnsentMessage(localData));
  const [isRestored] = useState(text !== '');
  const [storageError, setStorageError] = useState<unknown>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    storeUnsentMessage(localData, nextText).then(() => setStorageError(null), setStorageError);
  }

  return { text, isRestored, storageError, changeText };
}
