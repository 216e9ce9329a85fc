import { useConfirm } from '@/contexts/DialogContext';

import { useBeforeRemove } from './useBeforeRemove';

/** Asks before the user leaves a form while `hasUnsavedText` returns true. */
export function useDiscardConfirmation(hasUnsavedText: () => boolean): void {
  const confirm = useConfirm();
  useBeforeRemove(
    () =>
      !hasUnsavedText() ||
      confirm({
        title: 'Leave without saving?',
        message: 'What you wrote here won’t be kept.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        isDestructive: true,
      }),
  );
}
