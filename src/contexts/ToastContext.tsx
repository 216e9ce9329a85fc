import { createContext, type ReactNode, useEffect, useState } from 'react';

import { Toast, type ToastProps } from '@/components/Toast';
import { useRequiredContext } from '@/utils/useRequiredContext';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string, tone?: ToastProps['tone']) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

  const showToast: ShowToast = (message, tone = 'success') => setToast({ message, tone });

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
