import { useConfirm } from '@/contexts/DialogContext';
import { useProfile, useSession } from '@/features/account/SessionContext';
import { ignoreError } from '@/utils/ignoreError';

interface AiConsent {
  hasAiConsent: boolean;
  /** Asks unless consent is already given, and resolves to whether the AI may be used. */
  requestAiConsent: () => Promise<boolean>;
  /** Takes effect on this phone at once, also offline. */
  withdrawAiConsent: () => Promise<void>;
}

export function useAiConsent(): AiConsent {
  const session = useSession();
  const confirm = useConfirm();
  const { hasAiConsent } = useProfile();

  async function requestAiConsent(): Promise<boolean> {
    if (session.state.getState().profile?.hasAiConsent) return true;
    const isConfirmed = await confirm({
      title: 'Let AI help with your words?',
      message:
        'Your entries and voice notes go to the AI on Mossrose’s own servers, without your name. It turns speech into text, looks for signs of danger and writes the reflections you ask for. You can turn it off in Settings.',
      confirmLabel: 'Allow AI',
      cancelLabel: 'Not now',
    });
    if (!isConfirmed) return false;
    await session.updateProfile({ hasAiConsent: true });
    // The server enforces consent, so it must arrive before the caller's request. After a failure
    // it stays pending and is sent on reconnect.
    await session.refreshProfile().catch(ignoreError);
    return true;
  }

  return {
    hasAiConsent,
    requestAiConsent,
    withdrawAiConsent: () => session.updateProfile({ hasAiConsent: false }),
  };
}
