import { useEffect, useState } from 'react';

import { useUserData } from '@/features/sync/UserDataContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { MediaReference } from './attachments';

interface MediaUri {
  /** `null` while it loads, and after a failure. */
  uri: string | null;
  hasFailed: boolean;
  retryLoad: () => void;
}

/** Loads a media file, and again on reconnect. */
export function useMediaUri({ id, kind }: MediaReference): MediaUri {
  const { mediaFiles } = useUserData();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ id: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void mediaFiles
      .loadUri({ id, kind })
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResult({ id, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [mediaFiles, id, kind, isOnline, retryCount]);

  function retryLoad(): void {
    setResult(null);
    setRetryCount(retryCount + 1);
  }

  const uri = result?.id === id ? result.uri : undefined;
  return { uri: uri ?? null, hasFailed: uri === null, retryLoad };
}
