import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirm } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useReauthentication } from '@/features/appLock/useReauthentication';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { Services } from '@/services/Services';

import { readCredential, readPendingCredential } from './credentialStorage';
import { useSession } from './SessionContext';
import type { SessionManager } from './SessionManager';

interface RecoveryKey {
  credential: string;
  /** False while the server cannot tell whether an interrupted replacement took effect. */
  isConfirmed: boolean;
}

interface RecoveryKeyActions {
  /** `null` until it is revealed. */
  recoveryKey: RecoveryKey | null;
  reveal: AsyncAction<[]>;
  replacement: AsyncAction<[]>;
}

async function loadRecoveryKey(
  services: Services,
  session: SessionManager,
): Promise<RecoveryKey | null> {
  const isConfirmed =
    (await readPendingCredential(services)) === null ||
    (await session.refreshProfile().then(
      () => true,
      () => false,
    ));
  const credential = await readCredential(services);
  if (credential !== null) return { credential, isConfirmed };
  // This sets `authStatus` to `unknownCredential`, which the screen explains.
  await session.renewToken();
  return null;
}

export function useRecoveryKey(): RecoveryKeyActions {
  const navigation = useNavigation();
  const services = useServices();
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const reauthenticate = useReauthentication();
  const [recoveryKey, setRecoveryKey] = useState<RecoveryKey | null>(null);

  // Another screen can change the credential.
  useEffect(() => navigation.addListener('blur', () => setRecoveryKey(null)), [navigation]);

  async function showKey(): Promise<void> {
    setRecoveryKey(await loadRecoveryKey(services, session));
  }

  const reveal = useAsyncAction(async () => {
    if (await reauthenticate()) await showKey();
  });

  const replacement = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Replace your key?',
      message:
        'The old key stops working, and your other phones are signed out. Your journal stays as it is.',
      confirmLabel: 'Replace it',
      isDestructive: true,
    });
    if (!isConfirmed || !(await reauthenticate())) return;
    await session
      .replaceCredential()
      .finally(showKey)
      .then(() => showToast('This is your new key. Save it now.'), showErrorToast);
  });

  return { recoveryKey, reveal, replacement };
}
