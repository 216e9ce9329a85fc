import { createContext, type ReactNode, useState } from 'react';

import { Dialog, type DialogContent } from '@/components/Dialog';
import { Column } from '@/components/Flex';
import { useRequiredContext } from '@/utils/useRequiredContext';

type Confirm = (content: DialogContent) => Promise<boolean>;

interface DialogRequest {
  content: DialogContent;
  resolve: (isConfirmed: boolean) => void;
}

const DialogContext = createContext<Confirm | null>(null);

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<DialogRequest | null>(null);

  const confirm: Confirm = (content) => new Promise((resolve) => setRequest({ content, resolve }));

  function closeDialog(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <DialogContext value={confirm}>
      <Column fill collapsable={false} aria-hidden={request !== null}>
        {children}
      </Column>
      {request && <Dialog {...request.content} onClose={closeDialog} />}
    </DialogContext>
  );
}

/** Returns a function that opens the app's dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(DialogContext, 'DialogContext');
}
