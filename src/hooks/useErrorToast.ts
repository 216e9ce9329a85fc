import { useToast } from '@/contexts/ToastContext';
import { describeError } from '@/services/api';

/** A rejection handler for a control that has no room for an `ErrorBanner`, such as a switch. */
export function useErrorToast(
  messagesByCode?: Partial<Record<string, string>>,
): (error: unknown) => void {
  const showToast = useToast();
  return (error) => showToast(describeError(error, messagesByCode), 'danger');
}
