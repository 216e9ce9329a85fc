import { useForm, type UseFormReturn } from 'react-hook-form';

import { useProfile } from '@/features/account/SessionContext';

export interface DisplayNameValues {
  displayName: string;
}

export function useDisplayNameForm(): UseFormReturn<DisplayNameValues> {
  const { displayName } = useProfile();
  return useForm({
    // The validator sends a request, so it must not run on each keystroke.
    reValidateMode: 'onSubmit',
    defaultValues: { displayName: displayName ?? '' },
  });
}
