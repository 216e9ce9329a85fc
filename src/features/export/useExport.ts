import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useApi, useProfile } from '@/features/account/SessionContext';
import { useReauthentication } from '@/features/appLock/useReauthentication';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { type ExportProgress, type ExportResult, writeExport } from './writeExport';

interface ExportTask {
  startExport: () => void;
  /** `null` unless the archive is being written. */
  progress: ExportProgress | null;
  result: ExportResult | null;
  error: unknown;
}

/** Unmounting aborts a running export. */
export function useExport(): ExportTask {
  const services = useServices();
  const api = useApi();
  const userData = useUserData();
  const profile = useProfile();
  const reauthenticate = useReauthentication();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const { run, error } = useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    if (!(await reauthenticate())) return;
    setResult(null);
    setProgress({ writtenFileCount: 0, fileCount: 0 });
    const options = { services, api, userData, profile, signal, onProgress: setProgress };
    await writeExport(options)
      .then(setResult)
      .finally(() => setProgress(null));
  });

  return { startExport: run, progress, result, error };
}
